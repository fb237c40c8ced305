<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12, allowBackup="false" does not stop a device-to-device transfer. A copy would hold a token that the
  new keystore cannot decrypt, the old phone's installation id and calendar event ids, and alarms that are not set.
  The app's own backups move data between phones.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
