import {addPurchase, setMonthlyLimit} from '../support/budgetSteps';
import {expect, test} from '../support/test';

const LONG_TITLE =
  'Discovery set (12 × 2 ml) from the Dubai duty-free shop, with a leather travel case!';

test('budget of a new profile', async ({app, capture}) => {
  const {t} = app;
  await app.startFresh();
  await app.openTab('Budget');
  await capture('budget-empty');
  await app.getButton(t('budget.addFirstPurchase')).click();
  await capture('budget-form-new');
  await app.getRow(`${t('budget.form.date')}:`).click();
  await capture('budget-form-date');
  await app.getButton(t('common.close')).click();
  await app.getField(t('budget.form.amount')).fill('1.005');
  await app.save();
  await capture('budget-form-invalid');
  await app.goBack();
  await app.getButton(t('common.discard.confirm')).click();
  await setMonthlyLimit(app, '1000000');
  await addPurchase(app, LONG_TITLE, '654321.99');
  await capture('budget-large-amount');
  await app.openTab('Home');
  await capture('budget-home-large-amount');
  await app.openTab('Budget');
  await app.getButton(t('dates.previousMonth')).click();
  await capture('budget-empty-month');
  await app.setPreviewOptions('failure=read');
  await app.getButton(t('dates.previousMonth')).click();
  await capture('budget-error');
});

test('budget', async ({app, capture}) => {
  const {t} = app;
  await app.startWithSamples();
  await capture('budget-home');
  await app.openTab('Budget');
  await capture('budget');
  await app
    .getHeading(t('budget.trend'))
    .evaluate(heading => heading.scrollIntoView());
  await capture('budget-trend');
  await app.getRow(t('budget.limit.edit', {amount: ''})).click();
  await capture('budget-limit');
  await app.getButton(t('common.close')).click();
  await app.getButton(t('dates.previousMonth')).click();
  await capture('budget-exceeded');
  await app.getRow('38.50').click();
  await capture('budget-form-edit');
  await app.getButton(t('budget.form.delete')).click();
  await expect(app.getButton(t('common.undo'))).toBeVisible();
  await capture('budget-undo');
});

test('purchase link of a collection item', async ({app, page, capture}) => {
  const {t} = app;
  await app.startWithSamples();
  await app.openTab('Collection');
  await app.getRow(t('collection.size', {size: 100})).click();
  await app.getButton(t('collection.delete')).scrollIntoViewIfNeeded();
  await capture('budget-item-linked');
  await app.getButton(t('budget.link.unlink')).click();
  await capture('budget-item-unlinked');
  await app.getButton(t('budget.link.choose')).click();
  await capture('budget-item-picker');
  await app.getButton(t('common.close')).click();
  await app.getButton(t('collection.recordPrice')).click();
  await page.getByRole('checkbox').scrollIntoViewIfNeeded();
  await capture('budget-form-item');
});
