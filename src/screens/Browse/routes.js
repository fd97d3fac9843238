export const BROWSE_ROUTES = {};
