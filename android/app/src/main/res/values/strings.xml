<resources>
    <string name="app_name">Lanward</string>
</resources>
