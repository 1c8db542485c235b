<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-12">
        <path android:fillColor="#FFFFFF" android:pathData="M17 68 44 35c3-7 8-10 15-10 6 0 10 3 12 8l9 4-9 4c1 18-10 29-26 29H18q-2 0-1-2ZM33 61c13 1 22-5 23-16-5-2-10 1-13 4ZM59.5 35a2.5 2.5 0 0 0 5 0a2.5 2.5 0 0 0 -5 0Z" />
    </group>
</vector>
