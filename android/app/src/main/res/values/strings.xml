<resources>
    <string name="app_name">Firmstead</string>
</resources>
