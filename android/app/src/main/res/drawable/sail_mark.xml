<!-- SailMark on the 288dp canvas of a splash icon, where it is 96dp wide, as on the app's splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="48"
        android:translateY="48">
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
