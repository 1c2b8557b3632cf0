<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M8,48Q48,0 88,48Q48,96 8,48Z M29,48a19,19 0,1 0,38 0a19,19 0,1 0,-38 0Z M48,35L57,59L48,54L39,59Z" />
</vector>
