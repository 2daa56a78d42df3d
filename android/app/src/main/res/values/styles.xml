<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/asphalt</item>
        <!-- The header is asphalt in both themes. -->
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/asphalt</item>
        <item name="android:navigationBarColor">@color/asphalt</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- From version 12 Android draws the launcher icon on this colour instead. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/asphalt</item>
    </style>
</resources>
