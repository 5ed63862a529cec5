<resources>
    <string name="app_name">エナガ</string>
</resources>
