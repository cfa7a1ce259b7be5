<?xml version="1.0" encoding="utf-8"?>
<!-- The empty and locked states of both sizes, and the state before the first timeline. -->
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

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:gravity="center"
        android:orientation="vertical"
        android:padding="14dp">

        <FrameLayout
            android:layout_width="40dp"
            android:layout_height="40dp">

            <ImageView
                android:id="@+id/badge"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:importantForAccessibility="no"
                android:src="@drawable/widget_badge" />

            <ImageView
                android:id="@+id/badge_icon"
                android:layout_width="20dp"
                android:layout_height="20dp"
                android:layout_gravity="center"
                android:importantForAccessibility="no"
                android:src="@drawable/ic_notification"
                android:tint="@color/text" />
        </FrameLayout>

        <TextView
            android:id="@+id/message"
            style="@style/WidgetText"
            android:layout_marginTop="8dp"
            android:gravity="center"
            android:maxLines="3"
            android:textSize="13dp"
            android:text="@string/widget_open_app" />
    </LinearLayout>
</FrameLayout>
