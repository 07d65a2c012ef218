<resources>
    <color name="background">#0C1424</color>
    <color name="accent">#FFB627</color>
</resources>
