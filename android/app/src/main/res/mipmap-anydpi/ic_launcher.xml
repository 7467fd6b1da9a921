<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/brand"
        android:pathData="M12 0h40q12 0 12 12v40q0 12-12 12H12Q0 64 0 52V12Q0 0 12 0z" />
    <group
        android:translateX="8"
        android:translateY="7">
        <path
            android:fillColor="@color/ink"
            android:pathData="M25 3c9 6 14 15 15 26H25zM22 10v19H8zM6 32h36c-1 4-4 6-7 7H13c-3-1-6-3-7-7z" />
        <path
            android:pathData="M5 43q4.75 3 9.5 0t9.5 0t9.5 0t9.5 0"
            android:strokeColor="@color/ink"
            android:strokeLineCap="round"
            android:strokeWidth="2.5" />
    </group>
</vector>
