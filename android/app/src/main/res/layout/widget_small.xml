<?xml version="1.0" encoding="utf-8"?>
<!-- The total above the next charge. -->
<FrameLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <ImageView
        android:id="@+id/card"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="fitXY"
        android:src="@drawable/widget_card" />

    <ImageView
        android:id="@+id/corner_circle"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_gravity="top|right"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_corner_circle" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="vertical"
        android:padding="14dp">

        <include layout="@layout/widget_total" />

        <TextView
            android:id="@+id/footer"
            style="@style/WidgetText"
            android:text="@string/widget_preview_next_charge" />

        <LinearLayout
            android:id="@+id/next_charge"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="2dp"
            android:orientation="horizontal">

            <TextView
                android:id="@+id/next_charge_name"
                style="@style/WidgetText.Strong"
                android:layout_width="0dp"
                android:layout_weight="1"
                android:text="@string/widget_preview_name_1" />

            <TextView
                android:id="@+id/next_charge_amount"
                style="@style/WidgetText.Amount"
                android:text="@string/widget_preview_amount_1" />
        </LinearLayout>
    </LinearLayout>
</FrameLayout>
