<?xml version="1.0" encoding="utf-8"?>
<!-- A circle, cut to the top-right corner of widget_card. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="80dp"
    android:viewportWidth="96"
    android:viewportHeight="80">
    <path
        android:fillColor="@color/accent_wash"
        android:pathData="M3.4 0H76A20 20 0 0 1 96 20V68A60 60 0 0 1 3.4 0Z" />
</vector>
