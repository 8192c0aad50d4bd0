<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="#E5502A"
        android:startColor="#FF7F50" />
</shape>
