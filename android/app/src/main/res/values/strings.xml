<resources>
    <string name="app_name" translatable="false">Lintel</string>
    <string name="connection_channel">On duty</string>
    <string name="connection_title">On duty</string>
    <string name="connection_text">Lintel stays open to receive calls and incidents.</string>
</resources>
