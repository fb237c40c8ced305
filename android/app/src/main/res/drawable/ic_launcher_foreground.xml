<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="21"
        android:translateY="22">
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
    </group>
</vector>
