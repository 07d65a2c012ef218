<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-webview's list, so that its provider serves the document viewer too. -->
<paths>
    <!-- A photo taken for an upload field on an airline's page. -->
    <external-files-path name="captured" path="." />
    <!-- A document on its way to the viewer. See src/api/shareablePath.ts. -->
    <cache-path name="shared" path="shared/" />
</paths>
