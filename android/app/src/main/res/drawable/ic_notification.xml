<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group
        android:translateX="-27"
        android:translateY="-24">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54,28c-10.5,0 -19,8.3 -19,18.6 0,11.6 11.2,22.2 16.6,26.7a3.7,3.7 0,0 0,4.8 0C61.8,68.8 73,58.2 73,46.6 73,36.3 64.5,28 54,28zM51.5,38.5h5a5.5,5.5 0,0 1,5.5 5.5v5a5.5,5.5 0,0 1,-5.5 5.5h-5a5.5,5.5 0,0 1,-5.5 -5.5v-5a5.5,5.5 0,0 1,5.5 -5.5z" />
    </group>
</vector>
