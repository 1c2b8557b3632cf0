<resources>
    <string name="app_name">Gilnoon</string>
</resources>
