<resources>
    <style name="Theme.Lanward" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:windowBackground">@color/brand_background</item>
        <item name="colorAccent">@color/brand_accent</item>
    </style>

    <style name="Theme.Lanward.Splash" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/brand_background</item>
        <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/Theme.Lanward</item>
    </style>
</resources>
