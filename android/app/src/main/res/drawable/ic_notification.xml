<!-- The one-colour mark, for notifications and the themed launcher icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M92,92 H50 a42,42 0 1 1 42,-42 z M31,33 h40 v8 h-40 z M31,47 h40 v8 h-40 z M31,61 h26 v8 h-26 z" />
</vector>
