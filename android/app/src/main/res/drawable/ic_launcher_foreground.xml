<!-- The mark's bars, scaled to the 72 dp that a launcher displays. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.5"
        android:scaleY="1.5"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="@color/surface"
            android:pathData="M15.5,12 h18 a2.5,2.5 0 0 1 2.5,2.5 v2 a2.5,2.5 0 0 1 -2.5,2.5 h-18 a2.5,2.5 0 0 1 -2.5,-2.5 v-2 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path
            android:fillAlpha="0.88"
            android:fillColor="@color/surface"
            android:pathData="M15.5,21 h11 a2.5,2.5 0 0 1 2.5,2.5 v1.5 a2.5,2.5 0 0 1 -2.5,2.5 h-11 a2.5,2.5 0 0 1 -2.5,-2.5 v-1.5 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path
            android:fillAlpha="0.76"
            android:fillColor="@color/surface"
            android:pathData="M15.5,29.5 h3 a2.5,2.5 0 0 1 2.5,2.5 v1.5 a2.5,2.5 0 0 1 -2.5,2.5 h-3 a2.5,2.5 0 0 1 -2.5,-2.5 v-1.5 a2.5,2.5 0 0 1 2.5,-2.5 z" />
    </group>
</vector>
