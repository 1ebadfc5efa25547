<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Also the color of the launch screen. -->
        <item name="android:windowBackground">@android:color/black</item>
    </style>
</resources>
