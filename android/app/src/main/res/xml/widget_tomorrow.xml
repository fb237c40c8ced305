<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_tomorrow_description"
    android:initialLayout="@layout/widget_empty"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/logo"
    android:previewLayout="@layout/widget_preview"
    android:resizeMode="horizontal"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen" />
