<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M8,48Q48,0 88,48Q48,96 8,48Z M29,48a19,19 0,1 0,38 0a19,19 0,1 0,-38 0Z M48,35L57,59L48,54L39,59Z" />
    </group>
</vector>
