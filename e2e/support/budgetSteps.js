/** On the Budget tab, while the profile has no limit. */
export async function setMonthlyLimit(app, amountText) {
  await app.getButton(app.t('budget.limit.set')).click();
  await app.getField(app.t('budget.form.amount')).fill(amountText);
  await app.save();
}

/** On the Budget tab. */
export async function addPurchase(app, title, amountText) {
  await app.getButton(app.t('budget.addPurchase')).click();
  await app.getField(app.t('budget.form.title')).fill(title);
  await app.getField(app.t('budget.form.amount')).fill(amountText);
  await app.save();
}
