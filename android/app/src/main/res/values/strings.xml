<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:locale="pt">
    <string name="app_name">Lampejo</string>
</resources>
