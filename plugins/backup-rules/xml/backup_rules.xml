<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8 have no end-to-end encryption, and no separate rules for a device transfer. -->
<full-backup-content>
  <exclude domain="root" path="." />
  <exclude domain="database" path="." />
  <exclude domain="file" path="." />
  <exclude domain="sharedpref" path="." />
  <exclude domain="external" path="." />
</full-backup-content>
