import {addPurchase, setMonthlyLimit} from '../support/budgetSteps';
import {ARABIC_ONLY, expect, test} from '../support/test';

test('acceptance check 9: a purchase of 85 against a limit of 100 shows the warning bar at 85%', async ({
  app,
  page,
}) => {
  const {t} = app;
  await app.startFresh();
  await app.openTab('Budget');
  await expect(app.getHeading(t('budget.empty'))).toBeVisible();

  await setMonthlyLimit(app, app.isRtl ? '١٠٠' : '100');
  await addPurchase(app, 'Oud', app.isRtl ? '٨٥' : '85');

  await expect(
    page.getByRole('progressbar', {name: t('budget.limit.levels.warning')}),
  ).toHaveAttribute('aria-valuenow', '85');
  await expect(
    app.getText(t('budget.limit.usage', {percent: 85})),
  ).toBeVisible();
  await app.openTab('Home');
  await expect(
    app.getText(t('budget.limit.usageOfAmount', {percent: 85, amount: 100})),
  ).toBeVisible();
});

test(
  'moving a wishlist item to Owned offers to record its price',
  ARABIC_ONLY,
  async ({app, page}) => {
    const {t} = app;
    await app.startWithSamples();
    await app.openTab('Collection');
    await page
      .getByRole('tab', {name: t('collection.segments.wishlist')})
      .click();
    await page
      .getByRole('button', {name: t('collection.moveToOwned')})
      .first()
      .click();

    await app.getButton(t('collection.recordPrice')).click();
    await expect(page.getByRole('checkbox')).toBeChecked();
    const title = await app.getField(t('budget.form.title')).inputValue();
    await app.getField(t('budget.form.amount')).fill('120,5');
    await app.save();

    await app.openTab('Budget');
    await expect(app.getRow(title)).toContainText('120.50');
  },
);
