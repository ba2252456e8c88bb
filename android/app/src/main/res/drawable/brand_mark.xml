<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="96dp" android:height="96dp"
    android:viewportWidth="80" android:viewportHeight="80">
    <path android:pathData="M20,0h40a20,20 0 0 1 20,20v40a20,20 0 0 1 -20,20h-40a20,20 0 0 1 -20,-20v-40a20,20 0 0 1 20,-20z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear"
                android:startX="0" android:startY="0" android:startColor="#AC94F4"
                android:endX="80" android:endY="80" android:endColor="#7248B3" />
        </aapt:attr>
    </path>
    <path android:fillColor="#FFFFFF" android:pathData="M22,21h36a3,3 0 0 1 3,3v3a3,3 0 0 1 -3,3h-36a3,3 0 0 1 -3,-3v-3a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FFFFFF" android:pathData="M29,34h2a3,3 0 0 1 3,3v20a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-20a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FFFFFF" android:pathData="M49,34h2a3,3 0 0 1 3,3v20a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-20a3,3 0 0 1 3,-3z" />
</vector>
