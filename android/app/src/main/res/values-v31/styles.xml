<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- From Android 12 the system draws the launcher icon on this background. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/window_background</item>
    </style>
</resources>
