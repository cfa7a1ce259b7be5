<?xml version="1.0" encoding="utf-8"?>
<!-- The title, the total and the difference, as both widget sizes show them. -->
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:orientation="vertical">

    <TextView
        android:id="@+id/title"
        style="@style/WidgetText"
        android:letterSpacing="0.06"
        android:textAllCaps="true"
        android:textStyle="bold"
        android:text="@string/widget_preview_title" />

    <TextView
        android:id="@+id/total"
        style="@style/WidgetText.Strong"
        android:layout_width="match_parent"
        android:layout_height="38dp"
        android:autoSizeMaxTextSize="30dp"
        android:autoSizeMinTextSize="12dp"
        android:autoSizeTextType="uniform"
        android:ellipsize="none"
        android:gravity="center_vertical"
        android:text="@string/widget_preview_total" />

    <TextView
        android:id="@+id/difference"
        style="@style/WidgetText"
        android:background="@drawable/widget_difference_down"
        android:paddingHorizontal="8dp"
        android:paddingVertical="3dp"
        android:textColor="@color/success"
        android:textStyle="bold"
        android:text="@string/widget_preview_difference" />
</LinearLayout>
