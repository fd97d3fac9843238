import PurchaseFormScreen from './PurchaseFormScreen';

export const BUDGET_ROUTES = {PurchaseForm: PurchaseFormScreen};
