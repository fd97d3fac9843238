export const SETTINGS_ROUTES = {};
