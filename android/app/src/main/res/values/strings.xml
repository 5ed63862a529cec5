<resources>
    <string name="app_name">Enaga</string>
</resources>
