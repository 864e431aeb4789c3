<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="3"
        android:translateY="3">
        <path
            android:pathData="M3.5,47 V24.5 a20.5,20.5 0 0 1 41,0 V47"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5" />
        <path
            android:pathData="M15,47 V25.5 a9,9 0 0 1 18,0 V47"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5" />
    </group>
</vector>
