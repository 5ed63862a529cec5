<!-- Android 12 and later: no cloud backup; a direct transfer to a new phone is allowed. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- It would list reminders for which the new phone has no alarm. -->
        <exclude domain="database" path="notifee_core_database" />
    </device-transfer>
</data-extraction-rules>
