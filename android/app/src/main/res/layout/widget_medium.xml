<?xml version="1.0" encoding="utf-8"?>
<!-- The total beside the next three charges. -->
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
        android:baselineAligned="false"
        android:orientation="horizontal"
        android:padding="14dp">

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="4"
            android:orientation="vertical">

            <include layout="@layout/widget_total" />

            <TextView
                android:id="@+id/footer"
                style="@style/WidgetText"
                android:text="@string/widget_preview_footer" />
        </LinearLayout>

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_marginStart="12dp"
            android:layout_weight="5"
            android:orientation="vertical">

            <LinearLayout
                android:id="@+id/charge_row_1"
                style="@style/WidgetChargeRow">

                <ImageView
                    android:id="@+id/charge_bar_1"
                    style="@style/WidgetChargeBar" />

                <LinearLayout style="@style/WidgetChargeLabels">

                    <TextView
                        android:id="@+id/charge_name_1"
                        style="@style/WidgetText.Name"
                        android:text="@string/widget_preview_name_1" />

                    <TextView
                        android:id="@+id/charge_date_1"
                        style="@style/WidgetText"
                        android:text="@string/widget_preview_date_1" />
                </LinearLayout>

                <TextView
                    android:id="@+id/charge_amount_1"
                    style="@style/WidgetText.Amount"
                    android:text="@string/widget_preview_amount_1" />
            </LinearLayout>

            <LinearLayout
                android:id="@+id/charge_row_2"
                style="@style/WidgetChargeRow">

                <ImageView
                    android:id="@+id/charge_bar_2"
                    style="@style/WidgetChargeBar" />

                <LinearLayout style="@style/WidgetChargeLabels">

                    <TextView
                        android:id="@+id/charge_name_2"
                        style="@style/WidgetText.Name"
                        android:text="@string/widget_preview_name_2" />

                    <TextView
                        android:id="@+id/charge_date_2"
                        style="@style/WidgetText"
                        android:text="@string/widget_preview_date_2" />
                </LinearLayout>

                <TextView
                    android:id="@+id/charge_amount_2"
                    style="@style/WidgetText.Amount"
                    android:text="@string/widget_preview_amount_2" />
            </LinearLayout>

            <LinearLayout
                android:id="@+id/charge_row_3"
                style="@style/WidgetChargeRow">

                <ImageView
                    android:id="@+id/charge_bar_3"
                    style="@style/WidgetChargeBar" />

                <LinearLayout style="@style/WidgetChargeLabels">

                    <TextView
                        android:id="@+id/charge_name_3"
                        style="@style/WidgetText.Name"
                        android:text="@string/widget_preview_name_3" />

                    <TextView
                        android:id="@+id/charge_date_3"
                        style="@style/WidgetText"
                        android:text="@string/widget_preview_date_3" />
                </LinearLayout>

                <TextView
                    android:id="@+id/charge_amount_3"
                    style="@style/WidgetText.Amount"
                    android:text="@string/widget_preview_amount_3" />
            </LinearLayout>
        </LinearLayout>
    </LinearLayout>
</FrameLayout>
