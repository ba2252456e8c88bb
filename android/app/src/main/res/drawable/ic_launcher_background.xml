<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="120" android:viewportHeight="120">
    <path android:pathData="M0,0h120v120h-120z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear"
                android:startX="20" android:startY="20" android:startColor="#AC94F4"
                android:endX="100" android:endY="100" android:endColor="#7248B3" />
        </aapt:attr>
    </path>
</vector>
