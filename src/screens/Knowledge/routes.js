export const KNOWLEDGE_ROUTES = {};
