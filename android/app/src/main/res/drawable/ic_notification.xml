<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <path android:fillColor="#FFFFFF" android:pathData="M6,5h36a3,3 0 0 1 3,3v3a3,3 0 0 1 -3,3h-36a3,3 0 0 1 -3,-3v-3a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FFFFFF" android:pathData="M13,18h2a3,3 0 0 1 3,3v20a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-20a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FFFFFF" android:pathData="M33,18h2a3,3 0 0 1 3,3v20a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-20a3,3 0 0 1 3,-3z" />
</vector>
