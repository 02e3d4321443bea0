<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Lampejo" parent="Base.Theme.Lampejo">
        <item name="android:windowSplashScreenBackground">@color/navy</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
    </style>
</resources>
