<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11: the app's data moves in a device-to-device transfer, and never to the cloud. -->
<full-backup-content>
    <include domain="file" path="mmkv" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
