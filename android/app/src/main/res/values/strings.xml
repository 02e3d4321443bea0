<resources>
    <string name="app_name">Lampejo</string>
</resources>
