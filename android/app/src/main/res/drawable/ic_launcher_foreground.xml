<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.875"
        android:scaleY="0.875"
        android:translateX="33"
        android:translateY="31">
        <path
            android:pathData="M3.5,47 V24.5 a20.5,20.5 0 0 1 41,0 V47"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5" />
        <path
            android:pathData="M15,47 V25.5 a9,9 0 0 1 18,0 V47"
            android:strokeColor="#FF6A2B"
            android:strokeWidth="5" />
    </group>
</vector>
