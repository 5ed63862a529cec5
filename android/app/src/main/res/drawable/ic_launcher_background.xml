<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0 0h108v108H0z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:startColor="#FF9DBB"
                android:startX="29"
                android:startY="29"
                android:endColor="#A5C8FA"
                android:endX="90"
                android:endY="90"
                android:type="linear" />
        </aapt:attr>
    </path>
</vector>
