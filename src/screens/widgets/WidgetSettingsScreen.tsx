export function WidgetSettingsScreen() {
  return null;
}
