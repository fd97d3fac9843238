import {expect} from '@playwright/test';
import {SAMPLE_PROFILES} from '../../dev/samples/sampleProfiles';
import {loadCatalog} from '../../src/catalog/loadCatalog';
import {createI18n} from '../../src/i18n/createI18n';
import {createLocalizer} from '../../src/i18n/createLocalizer';

/** Returns the localizer of language together with the steps that flows share. */
export function createAppDriver(page, language) {
  const localizer = createLocalizer(
    createI18n(language).getFixedT(language),
    language,
  );
  const {t, localize} = localizer;
  const catalog = loadCatalog();

  const app = {
    ...localizer,
    catalog,
    getPerfumeName: perfumeId => localize(catalog.perfumesById.get(perfumeId)),

    /** Matches the whole accessible name. */
    getButton: name => page.getByRole('button', {name, exact: true}),
    /** Matches the first button whose name contains text, such as a list row. */
    getRow: text => page.getByRole('button', {name: text}).first(),
    getText: text => page.getByText(text).filter({visible: true}).first(),
    getField: name => page.getByRole('textbox', {name, exact: true}),
    getRadio: name => page.getByRole('radio', {name, exact: true}),
    getTab: routeName =>
      page.getByRole('tab', {name: t(`common.tabs.${routeName}`), exact: true}),
    getHeading: name => page.getByRole('heading', {name, exact: true}),

    openTab: routeName => app.getTab(routeName).click(),
    goBack: () => app.getButton(t('common.back')).click(),
    save: () => app.getButton(t('common.save')).click(),
    dismissMedal: () => app.getButton(t('medals.continue')).click(),

    /** Sets the preview's query string, such as 'failure=write', without a reload. */
    setPreviewOptions: queryString =>
      page.evaluate(
        search => history.replaceState(null, '', `?${search}`),
        queryString,
      ),

    async openFromMore(routeName) {
      await app.openTab('More');
      await app.getButton(t(`more.routes.${routeName}`)).click();
    },

    async createProfile(name) {
      await app.getField(t('profiles.name')).fill(name);
      await app.getButton(t('profiles.create')).click();
      await expect(
        app.getButton(t('profiles.switchFrom', {name})),
      ).toBeVisible();
    },

    /** Starts as a fresh install does and creates the profile "A". */
    async startFresh(queryString = '') {
      await page.goto(`/?${queryString}`);
      await app.createProfile('A');
    },

    /** Starts with the sample profiles and selects role, a key of SAMPLE_PROFILES. */
    async startWithSamples(role = 'collector', queryString = '') {
      await page.goto(`/?samples&${queryString}`);
      await app.getButton(SAMPLE_PROFILES[role][language]).click();
    },

    openProfileSwitcher: () =>
      app.getRow(t('profiles.switchFrom', {name: ''})).click(),

    async addProfile(name) {
      await app.openProfileSwitcher();
      await app.getButton(t('profiles.add')).click();
      await app.createProfile(name);
    },

    async search(text) {
      await app.openTab('Encyclopedia');
      await page.getByRole('searchbox').fill(text);
    },

    async openPerfume(perfumeId) {
      const name = app.getPerfumeName(perfumeId);
      await app.search(name);
      await page
        .getByRole('button', {name})
        .filter({hasText: String(catalog.perfumesById.get(perfumeId).year)})
        .first()
        .click();
      await expect(page.getByRole('heading', {name}).first()).toBeVisible();
    },

    /** On a perfume's page. */
    async addToCollection(kind) {
      await app.getButton(t('collection.addTitle')).click();
      await page
        .getByRole('dialog')
        .getByRole('button', {name: t(`collection.kinds.${kind}`)})
        .click();
    },

    /** In the wear form. */
    async choosePerfume(perfumeId) {
      const name = app.getPerfumeName(perfumeId);
      await app.getButton(t('search.choosePerfume')).click();
      await page.getByRole('searchbox').fill(name);
      await app.getRow(name).click();
    },

    /** From Home, while today has no entry. */
    async logToday(perfumeId) {
      await app.getButton(t('wear.logToday')).click();
      await app.choosePerfume(perfumeId);
      await app.getRadio(t('wear.moods.calm')).click();
      await app.save();
    },

    /** Drags by x across locator, or by y from its middle, with real touch events, which gesture handlers need. */
    async swipe(locator, {x = 0, y = 0}) {
      const box = await locator.boundingBox();
      const session = await page.context().newCDPSession(page);
      const start = {
        x: box.x + box.width / 2 - x / 2,
        y: box.y + box.height / 2,
      };
      const stepCount = 10;
      const startSeconds = Date.now() / 1000;
      const sendTouch = (type, step) =>
        session.send('Input.dispatchTouchEvent', {
          type,
          touchPoints:
            type === 'touchEnd'
              ? []
              : [
                  {
                    x: start.x + (x * step) / stepCount,
                    y: start.y + (y * step) / stepCount,
                  },
                ],
          timestamp: startSeconds + step * 0.016,
        });
      await sendTouch('touchStart', 0);
      for (let step = 1; step <= stepCount; step += 1) {
        await sendTouch('touchMove', step);
      }
      await sendTouch('touchEnd', stepCount);
    },
  };
  return app;
}
