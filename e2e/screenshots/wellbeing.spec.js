import {expect, test} from '../support/test';

test('wellbeing with data', async ({app, page, capture}) => {
  const {t} = app;
  await app.startWithSamples();
  await app.openFromMore('Wellbeing');
  await capture('wellbeing-hub');

  await app.getRow(t('wellbeing.water.remaining', {ml: 750})).click();
  await capture('wellbeing-water');
  await app.getRow(t('wellbeing.water.goal')).click();
  await capture('wellbeing-water-goal');
  await app.getButton(t('common.close')).click();
  await app.goBack();

  await app.getRow(t('wellbeing.lastSevenDays')).click();
  await capture('wellbeing-sleep');
  await app.getRow(t('dates.yesterday')).click();
  await capture('wellbeing-sleep-form');
  await app.getRow(t('wellbeing.sleep.bedTime')).click();
  await capture('wellbeing-sleep-time');
  await page
    .getByRole('tab', {name: t('wellbeing.time.periodNames.pm')})
    .click();
  await app.getButton(t('common.done')).click();
  await app.save();
  await capture('wellbeing-sleep-invalid');
  await app.goBack();
  await app.getButton(t('common.discard.confirm')).click();
  await expect(app.getButton(t('wellbeing.sleep.add'))).toBeVisible();
  await app.goBack();

  await app.getRow(t('wellbeing.nutrition.title')).click();
  await capture('wellbeing-nutrition');
  await app.getRow(t('dates.yesterday')).click();
  await capture('wellbeing-nutrition-form');
  await app.goBack();
  await app.goBack();

  await app.getRow(t('wellbeing.meditation.title')).click();
  await capture('wellbeing-meditation');
  await app.getButton(t('wellbeing.meditation.start')).click();
  await expect(app.getButton(t('wellbeing.meditation.pause'))).toBeVisible();
  await page.clock.setSystemTime(
    await page.evaluate(() => Date.now() + 200000),
  );
  await capture('wellbeing-meditation-running');
  await app.getButton(t('wellbeing.meditation.pause')).click();
  await capture('wellbeing-meditation-paused');
  await app.getButton(t('wellbeing.meditation.stop')).click();
  await capture('wellbeing-meditation-saved');
});

test('wellbeing programs', async ({app, capture}) => {
  const {t} = app;
  const openProgram = programId =>
    app
      .getRow(app.localize(app.catalog.programsById.get(programId), 'title'))
      .click();
  await app.startWithSamples();
  await app.openFromMore('Wellbeing');
  await app.getRow(t('common.seeAll')).click();
  await capture('wellbeing-programs');
  await openProgram('daily-walk');
  await capture('wellbeing-program');
  await app.goBack();
  await openProgram('first-breaths');
  await capture('wellbeing-program-completed');
  await app.getButton(t('wellbeing.programs.restart')).click();
  await capture('wellbeing-program-restart');
});

test('wellbeing without data', async ({app, capture}) => {
  const {t} = app;
  await app.startFresh();
  await app.openFromMore('Wellbeing');
  await capture('wellbeing-hub-empty');

  for (const area of ['water', 'sleep', 'meditation', 'nutrition']) {
    await app.getRow(t(`wellbeing.${area}.title`)).click();
    await capture(`wellbeing-${area}-empty`);
    await app.goBack();
  }

  await app.getRow(t('wellbeing.nutrition.title')).click();
  await app.getButton(t('wellbeing.nutrition.add')).click();
  await app.save();
  await capture('wellbeing-nutrition-invalid');
  await app.goBack();
  await app.goBack();

  await app.setPreviewOptions('failure=read');
  await app.getRow(t('wellbeing.sleep.title')).click();
  await capture('wellbeing-sleep-error');
});

test('water added on Home', async ({app, capture}) => {
  const {t} = app;
  await app.startWithSamples();
  await app.getButton(t('wellbeing.water.add', {ml: 250})).click();
  await capture('wellbeing-home-added');
});
