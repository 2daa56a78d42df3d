<resources>
    <string name="app_name">Tyre Job Sheet</string>
</resources>
