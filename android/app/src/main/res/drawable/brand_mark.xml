<!-- The same shapes as src/components/ui/BrandMark.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/accent"
        android:pathData="M12,0 h24 a12,12 0 0 1 12,12 v24 a12,12 0 0 1 -12,12 h-24 a12,12 0 0 1 -12,-12 v-24 a12,12 0 0 1 12,-12 z" />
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
</vector>
