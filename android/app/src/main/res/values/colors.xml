<resources>
    <color name="brand_accent">#62C268</color>
    <color name="brand_background">#000000</color>

    <color name="widget_bar_ok">#62C268</color>
    <color name="widget_bar_warning">#FFA500</color>
    <color name="widget_bar_down">#FF4444</color>
    <color name="widget_bar_unknown">#8B8B8B</color>

    <color name="widget_card">#FFFFFF</color>
    <color name="widget_divider">#E0E0E0</color>
    <color name="widget_text_primary">#000000</color>
    <color name="widget_text_secondary">#4D4D4D</color>
    <color name="widget_text_ok">#226E2A</color>
    <color name="widget_text_warning">#8A5200</color>
    <color name="widget_text_down">#B91F1F</color>
    <color name="widget_text_unknown">#5F5F5F</color>
</resources>
