<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/appMark.svg by `npm run icons:build`. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background>
        <shape>
            <gradient android:angle="315" android:startColor="#8B5CF6" android:endColor="#5B21B6" />
        </shape>
    </background>
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
