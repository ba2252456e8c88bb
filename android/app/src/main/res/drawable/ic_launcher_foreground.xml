<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="120" android:viewportHeight="120">
    <path android:fillColor="#FFFFFF" android:pathData="M42,41h36a3,3 0 0 1 3,3v3a3,3 0 0 1 -3,3h-36a3,3 0 0 1 -3,-3v-3a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FFFFFF" android:pathData="M49,54h2a3,3 0 0 1 3,3v20a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-20a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FFFFFF" android:pathData="M69,54h2a3,3 0 0 1 3,3v20a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-20a3,3 0 0 1 3,-3z" />
</vector>
