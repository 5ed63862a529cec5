<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.2"
        android:scaleY="0.2"
        android:translateX="0.1"
        android:translateY="-1.4">
        <path
            android:pathData="m76 86 34 9m-36-6 32 15"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="10" />
        <path
            android:pathData="M44 100v9m18-9v9"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M19.49 72.62A7 15 22 1 1 18.62 56.09A7 15 22 0 1 19.49 72.62z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M99.49 67.38A7 15 -22 1 1 87.38 56.09A7 15 -22 0 1 99.49 67.38z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M53 24c23 0 37 17 39 39 2 24-15 39-39 39S12 87 14 63c2-22 16-39 39-39zM34 54a5 5 0 1 0 10 0a5 5 0 1 0-10 0zM62 54a5 5 0 1 0 10 0a5 5 0 1 0-10 0zM47 61h12l-6 8z" />
    </group>
</vector>
