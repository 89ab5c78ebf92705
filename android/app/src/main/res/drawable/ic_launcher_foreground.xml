<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:pathData="M38.5,19.5h19"
            android:strokeColor="#F2B33D"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M38,26h20v5l9,11v32a6,6 0 0,1 -6,6H35a6,6 0 0,1 -6,-6V42l9,-11z" />
        <path
            android:pathData="M38,51h20M38,59.5h20M38,68h12"
            android:strokeColor="#17406D"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
