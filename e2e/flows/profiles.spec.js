import {ARABIC_ONLY, expect, test} from '../support/test';

const SHALIMAR = 'guerlain-shalimar';

test('acceptance 1: a fresh install asks for a profile, then shows empty states', async ({
  app,
}) => {
  const {t} = app;
  await app.startFresh();

  await expect(app.getButton(t('wear.logToday'))).toBeVisible();
  await expect(app.getText(t('home.noMedals'))).toBeVisible();
  await app.openTab('Collection');
  await expect(app.getText(t('collection.empty'))).toBeVisible();
  await app.openTab('Log');
  await expect(app.getText(t('wear.empty'))).toBeVisible();
});

test("acceptance 10: one profile's entry is not visible in another", async ({
  app,
}) => {
  const {t} = app;
  await app.startFresh();
  await app.logToday(SHALIMAR);
  await app.dismissMedal();
  await expect(app.getText(t('home.wearingToday'))).toBeVisible();

  await app.addProfile('B');

  await expect(app.getButton(t('wear.logToday'))).toBeVisible();
  await app.openTab('Log');
  await expect(app.getText(t('wear.empty'))).toBeVisible();
});

test('a collected and logged perfume survives a reload', async ({
  app,
  page,
}) => {
  const {t} = app;
  await app.startFresh();
  await app.openPerfume(SHALIMAR);
  await app.addToCollection('owned');
  await app.getButton(t('perfume.logWear')).click();
  await app.getRadio(t('wear.moods.calm')).click();
  await app.save();
  await app.dismissMedal();

  await page.reload();
  await app.getButton('A').click();

  await expect(app.getRow(t('home.wearingToday'))).toContainText(
    app.getPerfumeName(SHALIMAR),
  );
  await app.openTab('Collection');
  await expect(app.getRow(app.getPerfumeName(SHALIMAR))).toContainText(
    t('collection.wornCount', {count: 1}),
  );
});

test('dragging a sheet down closes it', ARABIC_ONLY, async ({app, page}) => {
  await app.startFresh();
  await app.openProfileSwitcher();

  await app.swipe(app.getHeading(app.t('profiles.question')), {y: 130});

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the language toggle mirrors the layout', async ({app, page}) => {
  await app.startFresh();
  const getFirstTabX = async () =>
    (await page.getByRole('tab').first().boundingBox()).x;
  const centerX = page.viewportSize().width / 2;
  expect((await getFirstTabX()) > centerX).toBe(app.isRtl);

  await app
    .getButton(app.t(`common.languageNames.${app.otherLanguage}`))
    .click();

  await expect
    .poll(async () => (await getFirstTabX()) > centerX)
    .toBe(!app.isRtl);
});
