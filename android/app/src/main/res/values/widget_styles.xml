<?xml version="1.0" encoding="utf-8"?>
<!-- Text sizes are in dp because a widget cannot grow or scroll to fit scaled text. -->
<resources>
    <style name="WidgetText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:fallbackLineSpacing">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text_secondary</item>
        <item name="android:textSize">12dp</item>
    </style>

    <style name="WidgetText.Strong">
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">14dp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Name" parent="WidgetText.Strong">
        <item name="android:layout_width">match_parent</item>
    </style>

    <style name="WidgetText.Amount" parent="WidgetText.Strong">
        <item name="android:layout_marginStart">6dp</item>
    </style>

    <style name="WidgetChargeRow" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:orientation">horizontal</item>
    </style>

    <style name="WidgetChargeBar" parent="">
        <item name="android:layout_width">4dp</item>
        <item name="android:layout_height">30dp</item>
        <item name="android:layout_marginEnd">8dp</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:src">@drawable/widget_charge_bar</item>
        <item name="android:tint">@color/accent</item>
    </style>

    <style name="WidgetChargeLabels" parent="">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_weight">1</item>
        <item name="android:orientation">vertical</item>
    </style>
</resources>
