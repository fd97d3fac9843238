import {ARABIC_ONLY, expect, test} from '../support/test';

const MILLISECONDS_PER_HOUR = 3600000;

test(
  'tracks water, sleep and a program day',
  ARABIC_ONLY,
  async ({app, page}) => {
    const {t} = app;
    await app.startFresh();

    await app.getButton(t('wellbeing.water.add', {ml: 500})).click();
    await app.openFromMore('Wellbeing');
    await expect(
      app.getText(t('wellbeing.water.remaining', {ml: 1500})),
    ).toBeVisible();

    await app.getRow(t('wellbeing.sleep.title')).click();
    await app.getButton(t('wellbeing.sleep.add')).click();
    await app.getRow(t('wellbeing.sleep.wakeTime')).click();
    await app.getRadio('6').click();
    await app.getButton(t('common.done')).click();
    await app.save();
    const duration = t('wellbeing.durations.hours', {hours: 7});
    await expect(
      app.getText(t('wellbeing.sleep.average', {duration})),
    ).toBeVisible();
    await app.goBack();

    await app.getRow(t('wellbeing.programs.dayCount', {count: 7})).click();
    await app.getButton(t('wellbeing.programs.markDone', {day: 1})).click();
    await expect(page.getByRole('checkbox').first()).toBeChecked();
  },
);

test('records a meditation that ends while the app is closed', async ({
  app,
  page,
}) => {
  const {t} = app;
  await app.startFresh();
  await app.openFromMore('Wellbeing');
  await app.getRow(t('wellbeing.meditation.title')).click();
  const slider = page.getByRole('slider');
  const {width, height} = await slider.boundingBox();
  await slider.click({position: {x: app.isRtl ? 4 : width - 4, y: height / 2}});
  await expect(app.getText('60:00')).toBeVisible();
  await app.getButton(t('wellbeing.meditation.start')).click();
  await expect(app.getButton(t('wellbeing.meditation.pause'))).toBeVisible();
  const startTime = await page.evaluate(() => Date.now());

  await page.goto('about:blank');
  await page.clock.setSystemTime(startTime + 2 * MILLISECONDS_PER_HOUR);
  await page.goto('/');
  await app.getButton('A').click();

  const duration = t('wellbeing.minuteCount', {count: 60});
  await expect(
    app.getText(t('wellbeing.meditation.saved', {duration})),
  ).toBeVisible();
});
