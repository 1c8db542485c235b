<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/surface</item>
        <item name="colorAccent">@color/primary</item>
        <!-- Lists scroll under the three navigation buttons, which need a ground of their own. -->
        <item name="enforceNavigationBarContrast">true</item>
    </style>

    <style name="SplashTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/surface</item>
        <item name="bootSplashLogo">@drawable/splash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
