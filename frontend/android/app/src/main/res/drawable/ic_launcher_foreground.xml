<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg, scaled to the 72dp visible area of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path
            android:pathData="M17,53a31,31 0 1 0 62,0a31,31 0 1 0 -62,0z"
            android:fillColor="#FFD27A"
            android:fillAlpha="0.14" />
        <path
            android:pathData="M42,20a6,6 0 1 0 12,0a6,6 0 1 0 -12,0z"
            android:strokeColor="#FFF3E0"
            android:strokeWidth="3.5" />
        <path
            android:pathData="M41,26h14l9,9H32z"
            android:fillColor="#FFF3E0"
            android:strokeColor="#FFF3E0"
            android:strokeWidth="3"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M34,36h28l4,15l-8,21H38l-8,-21z"
            android:fillColor="#3A0F0E"
            android:strokeColor="#FFF3E0"
            android:strokeWidth="3.5"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M48,42c1,6 8,9 8,16a8,8 0 0 1 -16,0c0,-3 1.5,-5 3,-7c0.6,2 1.5,3 2.5,3.5C45,50 46,45 48,42z"
            android:fillColor="#FFC65C" />
        <path
            android:pathData="M37,73h22a3,3 0 0 1 3,3v1a3,3 0 0 1 -3,3H37a3,3 0 0 1 -3,-3v-1a3,3 0 0 1 3,-3z"
            android:fillColor="#FFF3E0" />
    </group>
</vector>
