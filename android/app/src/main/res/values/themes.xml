<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <!-- The app looks the same in the system's light and dark modes. -->
    <style name="Base.Theme.Lampejo" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/navy</item>
        <item name="android:navigationBarColor">@color/navy</item>
        <!-- The text cursor and its handles. -->
        <item name="colorAccent">@color/deep_gold</item>
        <!-- Fields draw their own border, and AppCompat's underline can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Lampejo" parent="Base.Theme.Lampejo" />
</resources>
