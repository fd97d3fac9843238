import {test} from '../support/test';

const scrollToTop = locator =>
  locator.evaluate(element => element.scrollIntoView({block: 'start'}));

test('empty personal screens', async ({app, capture}) => {
  await app.startFresh();
  for (const routeName of ['Insights', 'Triggers', 'Stories']) {
    await app.openFromMore(routeName);
    await capture(`${routeName.toLowerCase()}-empty`);
    await app.goBack();
  }
});

test('insights and stories', async ({app, page, capture}) => {
  const {t} = app;
  await app.startWithSamples();
  await app.openFromMore('Insights');
  await capture('insights');
  await page.getByRole('tab', {name: t('insights.periods.all')}).click();
  await scrollToTop(app.getHeading(t('insights.favoriteFamilies')));
  await capture('insights-moods');
  await scrollToTop(app.getHeading(t('insights.longestUnworn')));
  await capture('insights-costs');
  await app.goBack();
  await app.openFromMore('Stories');
  await capture('stories');
  await app.getRow(`${t('knowledge.stories.kinds.story')} ·`).click();
  await capture('story-form');
});

test('triggers', async ({app, capture}) => {
  await app.startWithSamples('sensitive');
  await capture('home-suggestion');
  await app.openFromMore('Triggers');
  await capture('triggers');
  await app.goBack();
  await app.search(app.getPerfumeName('guerlain-shalimar'));
  await capture('search-triggers');
  await app.openPerfume('guerlain-shalimar');
  await app
    .getHeading(app.t('perfume.inDiary'))
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await capture('perfume-triggers');
});

test('a perfume of my own', async ({app, page, capture}) => {
  const {t} = app;
  const name = app.isRtl
    ? 'مخلط جدي القديم من سوق المباركية في الكويت'
    : 'Grandfather’s mukhallat from the old Mubarakiya souk';
  await app.startFresh();
  await app.search(name);
  await app.getButton(t('search.addCustomPerfume')).click();
  await app.getRadio(t('perfume.forms.oil')).click();
  await capture('custom-form');
  await scrollToTop(
    page.getByRole('radiogroup', {name: t('customPerfume.bottle')}),
  );
  await capture('custom-bottles');
  await app.save();
  await app.getRow(name).click();
  await app.addToCollection('owned');
  await capture('custom-perfume');
  await app.getButton(t('common.edit')).click();
  await app.getButton(t('customPerfume.delete')).click();
  await capture('custom-delete');
});
