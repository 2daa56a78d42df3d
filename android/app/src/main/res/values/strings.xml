<resources>
    <string name="app_name">Tire Job Sheet</string>
</resources>
