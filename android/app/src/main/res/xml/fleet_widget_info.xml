<!-- The periodic update (30 minutes, the minimum) covers a staleness alarm that was dropped. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_fleet_description"
    android:initialLayout="@layout/widget_loading"
    android:minWidth="250dp"
    android:minHeight="110dp"
    android:minResizeWidth="150dp"
    android:minResizeHeight="100dp"
    android:previewImage="@drawable/widget_preview_fleet"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="2"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen|not_keyguard" />
