<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/surface" />
    <item
        android:width="72dp"
        android:height="72dp"
        android:drawable="@drawable/brand_mark"
        android:gravity="center" />
</layer-list>
