<!-- From Android 12, allowBackup="false" does not stop a device-to-device transfer. The keystore's
     keys are never transferred, so the store would arrive unreadable. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
