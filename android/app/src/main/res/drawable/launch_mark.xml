<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="200dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/brand"
        android:fillType="evenOdd"
        android:pathData="M54,28c-10.5,0 -19,8.3 -19,18.6 0,11.6 11.2,22.2 16.6,26.7a3.7,3.7 0,0 0,4.8 0C61.8,68.8 73,58.2 73,46.6 73,36.3 64.5,28 54,28zM51.5,38.5h5a5.5,5.5 0,0 1,5.5 5.5v5a5.5,5.5 0,0 1,-5.5 5.5h-5a5.5,5.5 0,0 1,-5.5 -5.5v-5a5.5,5.5 0,0 1,5.5 -5.5z" />
    <path
        android:pathData="M41.5,71.2c-2.2,1 -3.5,2.2 -3.5,3.6 0,3.2 7.2,5.7 16,5.7s16,-2.5 16,-5.7c0,-1.4 -1.3,-2.6 -3.5,-3.6"
        android:strokeAlpha="0.6"
        android:strokeColor="@color/brand"
        android:strokeLineCap="round"
        android:strokeWidth="2.6" />
</vector>
