<resources>
    <string name="app_name">Doodh Bahi</string>
</resources>
