<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/appMark.svg by `npm run icons:build`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="683"
    android:viewportHeight="683">
    <group android:translateX="-170.5" android:translateY="-170.5">
        <path android:fillColor="#FFFFFF" android:pathData="M480 836V510C326 510 232 404 232 220C410 220 544 322 544 524V790Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M578 466C566 310 646 214 796 210C802 370 728 468 578 466Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M386 568H638A27 27 0 0 1 638 622H386A27 27 0 0 1 386 568Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M386 668H638A27 27 0 0 1 638 722H386A27 27 0 0 1 386 668Z" />
    </group>
</vector>
