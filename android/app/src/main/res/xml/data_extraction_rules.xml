<?xml version="1.0" encoding="utf-8"?>
<!-- Device transfer on Android 12 and later can ignore allowBackup="false". The ledger may move to
     the new phone, but the encrypted preferences cannot be read without this phone's Keystore. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
