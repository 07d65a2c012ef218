<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-webview's list, so that its provider serves the document viewer too. -->
<paths>
    <external-path name="shared" path="." />
    <cache-path name="cache" path="." />
</paths>
