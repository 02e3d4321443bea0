<?xml version="1.0" encoding="utf-8"?>
<!-- Places the mark in the system's 288 dp frame where launch_screen.xml has it. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_mark"
    android:insetBottom="35.8%"
    android:insetLeft="27.8%"
    android:insetRight="27.8%"
    android:insetTop="19.8%" />
