<resources>
    <string name="app_name">دفتر الدين</string>
</resources>
