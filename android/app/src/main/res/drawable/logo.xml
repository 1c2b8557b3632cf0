<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path android:fillColor="@color/logo_background" android:pathData="M22,0H74A22,22 0,0 1,96 22V74A22,22 0,0 1,74 96H22A22,22 0,0 1,0 74V22A22,22 0,0 1,22 0Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M8,48Q48,0 88,48Q48,96 8,48Z" />
    <path android:fillColor="#04142B" android:pathData="M29,48a19,19 0,1 0,38 0a19,19 0,1 0,-38 0Z" />
    <path android:fillColor="#FFD60A" android:pathData="M48,35L57,59L48,54L39,59Z" />
</vector>
