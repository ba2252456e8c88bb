<resources>
    <string name="connection_channel">En turno</string>
    <string name="connection_title">En turno</string>
    <string name="connection_text">Lintel sigue abierto para recibir llamadas e incidentes.</string>
</resources>
