<resources>
    <string name="app_name">Landed Late</string>
</resources>
