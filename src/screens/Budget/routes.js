export const BUDGET_ROUTES = {};
