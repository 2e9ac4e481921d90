<!-- Generated from assets/brand/mark.svg by npm run draw:brand. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.25"
        android:scaleY="0.25"
        android:translateX="0"
        android:translateY="0">
        <path
            android:pathData="M48 8 82 20v26c0 20-13 35-34 43C27 81 14 66 14 46V20Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M48 34v25M33 59V47h30v12"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M41.5,32 a6.5,6.5 0 1,0 13,0 a6.5,6.5 0 1,0 -13,0Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M28,60 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M43,60 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M58,60 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0Z" />
    </group>
</vector>
