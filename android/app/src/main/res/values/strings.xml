<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Sentei</string>

    <string name="widget_small_name">Monthly total</string>
    <string name="widget_small_description">Your monthly total and the next charge.</string>
    <string name="widget_medium_name">Upcoming charges</string>
    <string name="widget_medium_description">Your monthly total and the next three charges.</string>
    <string name="widget_open_app">Open Sentei to see your total</string>

    <!-- The widget picker's preview. A placed widget takes its text from the timeline. -->
    <string name="widget_preview_title">Monthly</string>
    <string name="widget_preview_next_charge">Next · Jan 13</string>
    <string name="widget_preview_footer">3 subscriptions</string>
    <string name="widget_preview_name_1">Video</string>
    <string name="widget_preview_name_2">Music</string>
    <string name="widget_preview_name_3">Cloud</string>
    <string name="widget_preview_date_1">Jan 13</string>
    <string name="widget_preview_date_2">Jan 18</string>
    <string name="widget_preview_date_3">Jan 25</string>
    <string name="widget_preview_total" translatable="false">¥3,120</string>
    <string name="widget_preview_difference" translatable="false">↓ ¥980</string>
    <string name="widget_preview_amount_1" translatable="false">¥1,590</string>
    <string name="widget_preview_amount_2" translatable="false">¥1,080</string>
    <string name="widget_preview_amount_3" translatable="false">¥450</string>
</resources>
