<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path android:fillColor="#FFFFFF" android:pathData="M8,48Q48,0 88,48Q48,96 8,48Z" />
        <path android:fillColor="#04142B" android:pathData="M29,48a19,19 0,1 0,38 0a19,19 0,1 0,-38 0Z" />
        <path android:fillColor="#FFD60A" android:pathData="M48,35L57,59L48,54L39,59Z" />
    </group>
</vector>
