<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="250"
    android:viewportHeight="250">
    <group android:translateX="75" android:translateY="75">
        <path android:fillColor="#00AFED" android:pathData="M100,100 H58 a42,42 0 1 1 42,-42 z" />
        <path android:fillColor="#2F398F" android:pathData="M92,92 H50 a42,42 0 1 1 42,-42 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M84,84 H42 a42,42 0 1 1 42,-42 z" />
        <path
            android:pathData="M26,29 h34 M26,43 h34 M26,57 h20"
            android:strokeColor="#212121"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
    </group>
</vector>
