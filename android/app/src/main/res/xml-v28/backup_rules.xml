<!-- Android 9 to 11: the equivalent of xml/data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
    <exclude domain="database" path="notifee_core_database" />
</full-backup-content>
