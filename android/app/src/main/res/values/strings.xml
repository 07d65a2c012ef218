<resources>
    <string name="app_name">LandedLate</string>
</resources>
