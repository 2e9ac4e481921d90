<resources>
    <string name="app_name" translatable="false">Lanward</string>
    <string name="widget_fleet_name">Fleet</string>
    <string name="widget_fleet_description">What is down across all your desktops.</string>
    <string name="widget_place_name">Place</string>
    <string name="widget_place_description">What needs attention at the site or client chosen in Settings.</string>
    <string name="widget_unpaired">Pair to see status</string>
</resources>
