<resources>
    <string name="app_name">Credit Book</string>
</resources>
