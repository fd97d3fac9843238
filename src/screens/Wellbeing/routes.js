export const WELLBEING_ROUTES = {};
