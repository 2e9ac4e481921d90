<resources>
    <string name="widget_fleet_name">Flota</string>
    <string name="widget_fleet_description">Qué está caído en todos tus escritorios.</string>
    <string name="widget_place_name">Lugar</string>
    <string name="widget_place_description">Qué requiere atención en la sede o el cliente que elijas en Ajustes.</string>
    <string name="widget_unpaired">Empareja para ver el estado</string>
</resources>
