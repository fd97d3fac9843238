function BudgetScreen() {
  return null;
}

export default BudgetScreen;
