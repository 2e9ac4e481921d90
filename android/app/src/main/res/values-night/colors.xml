<resources>
    <color name="widget_card">#272727</color>
    <color name="widget_divider">#444444</color>
    <color name="widget_text_primary">#FFFFFF</color>
    <color name="widget_text_secondary">#BEBEBE</color>
    <color name="widget_text_ok">#62C268</color>
    <color name="widget_text_warning">#FFA500</color>
    <color name="widget_text_down">#FF7A7A</color>
    <color name="widget_text_unknown">#ADADAD</color>
</resources>
