<resources>
    <string name="app_name">Virtual Buzzer</string>
</resources>
