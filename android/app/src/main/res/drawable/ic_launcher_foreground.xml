<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.49"
        android:scaleY="0.49"
        android:translateX="26.07"
        android:translateY="21.17">
        <path
            android:pathData="m76 86 34 9m-36-6 32 15"
            android:strokeColor="#4A4358"
            android:strokeLineCap="round"
            android:strokeWidth="10" />
        <path
            android:pathData="m78 88 29 11"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="1.5" />
        <path
            android:pathData="M44 100v8m-4 1 4-2 4 2m14-9v8m-4 1 4-2 4 2"
            android:strokeColor="#4A4358"
            android:strokeLineCap="round"
            android:strokeWidth="2.4" />
        <path
            android:fillColor="#4A4358"
            android:pathData="M19.49 72.62A7 15 22 1 1 18.62 56.09A7 15 22 0 1 19.49 72.62z" />
        <path
            android:fillColor="#4A4358"
            android:pathData="M99.49 67.38A7 15 -22 1 1 87.38 56.09A7 15 -22 0 1 99.49 67.38z" />
        <path
            android:fillColor="#D3A08E"
            android:pathData="M19.56 65.25A6 9 22 1 1 17.37 54.66A6 9 22 0 1 19.56 65.25z" />
        <path
            android:fillColor="#D3A08E"
            android:pathData="M97.56 60.75A6 9 -22 1 1 88.63 54.66A6 9 -22 0 1 97.56 60.75z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M53 24c23 0 37 17 39 39 2 24-15 39-39 39S12 87 14 63c2-22 16-39 39-39z"
            android:strokeColor="#F3D5DF"
            android:strokeWidth="1.5" />
        <path
            android:fillColor="#FDEEF3"
            android:pathData="M19 84c7 11 19 17 34 17s27-6 34-17c-9 7-21 10-34 10s-25-3-34-10z" />
        <path
            android:fillColor="#2B2635"
            android:pathData="M44.3 54A3.3 3.3 0 1 1 41 50.7A3.3 3.3 0 0 1 44.3 54z" />
        <path
            android:fillColor="#2B2635"
            android:pathData="M68.3 54A3.3 3.3 0 1 1 65 50.7A3.3 3.3 0 0 1 68.3 54z" />
        <path
            android:fillColor="#2B2635"
            android:pathData="M50 58h6l-3 4z"
            android:strokeColor="#2B2635"
            android:strokeLineJoin="round"
            android:strokeWidth="1" />
        <path
            android:fillColor="#FFC9D6"
            android:pathData="M37.5 63A5.5 3.5 0 1 1 32 59.5A5.5 3.5 0 0 1 37.5 63z" />
        <path
            android:fillColor="#FFC9D6"
            android:pathData="M79.5 63A5.5 3.5 0 1 1 74 59.5A5.5 3.5 0 0 1 79.5 63z" />
    </group>
</vector>
