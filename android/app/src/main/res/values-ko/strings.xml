<resources>
    <string name="app_name">길눈</string>
</resources>
