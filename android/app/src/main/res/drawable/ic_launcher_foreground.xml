<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:name="water"
        android:fillColor="#3FDDEB"
        android:pathData="M29.91,65.53 C32.14,66.83 33.82,67.76 36.42,67.76 C41.63,67.76 42.93,63.58 48.14,63.58 C53.35,63.58 54.65,67.76 59.86,67.76 C65.07,67.76 66.37,63.58 71.58,63.58 C74.18,63.58 75.86,64.6 77.9,66 A26.78,26.78 0 0,1 29.91,65.53 Z" />
    <path
        android:name="ticks"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="1.86"
        android:pathData="M35.4,54 L30.94,54 M37.89,44.7 L34.03,42.47 M44.7,37.89 L42.47,34.03 M63.3,37.89 L65.53,34.03 M70.11,44.7 L73.97,42.47 M72.6,54 L77.06,54" />
    <path
        android:name="ring"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.23"
        android:pathData="M54,27.22 a26.78,26.78 0 1,1 0,53.57 a26.78,26.78 0 1,1 0,-53.57 Z" />
    <path
        android:name="hand"
        android:strokeColor="#FF3434"
        android:strokeLineCap="round"
        android:strokeWidth="2.98"
        android:pathData="M54,54 L54,31.87" />
    <path
        android:name="hub"
        android:fillColor="#FF3434"
        android:pathData="M54,50.09 a3.91,3.91 0 1,1 0,7.81 a3.91,3.91 0 1,1 0,-7.81 Z" />
</vector>
