// The native projects declare the same values; `npm run check` compares them.
export const URL_SCHEME = 'lanward';
export const APP_GROUP_ID = 'group.app.lanward';
export const WIDGET_FILE_NAME = 'widgets.json';
