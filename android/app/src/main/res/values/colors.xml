<resources>
    <color name="background">#F6F4EF</color>
    <color name="accent">#12203B</color>
    <color name="icon_background">#12203B</color>
</resources>
