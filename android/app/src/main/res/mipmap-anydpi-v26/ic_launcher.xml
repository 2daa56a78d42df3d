<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/asphalt" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <!-- The foreground is one colour with its details cut out, so Android can tint it as it is. -->
    <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
