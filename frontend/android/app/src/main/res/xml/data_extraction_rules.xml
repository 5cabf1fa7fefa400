<?xml version="1.0" encoding="utf-8"?>
<!-- The session token stays out of cloud backups. A direct transfer to a new phone keeps it. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
</data-extraction-rules>
