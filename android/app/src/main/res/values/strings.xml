<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Turnout</string>
    <string name="widget_preview_code" translatable="false">101</string>
    <string name="widget_preview_headline" translatable="false">06:00</string>
    <string name="widget_preview_place" translatable="false">Central</string>
    <string name="alarm_channel_name">Shift alarms</string>
    <string name="widget_today_name">Today</string>
    <string name="widget_tomorrow_name">Tomorrow</string>
    <string name="widget_today_description">Today’s rotation, start time and place.</string>
    <string name="widget_tomorrow_description">Tomorrow’s rotation, start time and place.</string>
    <string name="widget_empty">Open Turnout to see your service.</string>
    <string name="widget_preview_footer">Ends 13:20</string>
</resources>
