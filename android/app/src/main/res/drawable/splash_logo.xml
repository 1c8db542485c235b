<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp"
    android:viewportWidth="288" android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path android:fillColor="#DB2061" android:pathData="M0 48a48 48 0 0 0 96 0a48 48 0 0 0 -96 0Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M17 68 44 35c3-7 8-10 15-10 6 0 10 3 12 8l9 4-9 4c1 18-10 29-26 29H18q-2 0-1-2ZM33 61c13 1 22-5 23-16-5-2-10 1-13 4ZM59.5 35a2.5 2.5 0 0 0 5 0a2.5 2.5 0 0 0 -5 0Z" />
    </group>
</vector>
