<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="#007A74"
        android:pathData="M15,0H49A15,15 0,0 1,64 15V49A15,15 0,0 1,49 64H15A15,15 0,0 1,0 49V15A15,15 0,0 1,15 0z" />
    <path
        android:pathData="M24,46C24,32 42,34 42,18"
        android:strokeColor="#FFCF4D"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:pathData="M24,52V12"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:fillColor="#FFCF4D"
        android:pathData="M36,15a6,6 0,1 0,12 0a6,6 0,1 0,-12 0z" />
</vector>
