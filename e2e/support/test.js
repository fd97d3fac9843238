import {test as baseTest, expect} from '@playwright/test';
import {checkAccessibility} from './accessibility';
import {createAppDriver} from './appDriver';
import {captureScreen} from './capture';

/** Sunday 10 January 2027, 10:00 in Riyadh. The page's clock starts here and keeps running. */
export const START_TIME = new Date('2027-01-10T10:00:00+03:00');

/** Test details for a flow that runs in Arabic only, because no step of it depends on the language or direction. */
export const ARABIC_ONLY = {tag: '@arabic-only'};

export const test = baseTest.extend({
  language: ['en', {option: true}],

  /** Drives the app in the project's language, and fails the test on an error or a request to another host. */
  app: async ({page, language, baseURL}, provide) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    // The page's fake clock reports an error that a timer throws on the console. A failed request has no arguments.
    page.on('console', message => {
      if (message.type() === 'error' && message.args().length > 0) {
        problems.push(message.text());
      }
    });
    page.on('request', request => {
      if (
        request.url().startsWith('http') &&
        !request.url().startsWith(baseURL)
      ) {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await page.clock.setSystemTime(START_TIME);
    await provide(createAppDriver(page, language));
    expect(problems).toEqual([]);
  },

  /** capture(name) records the current screen, or audits it in an accessibility project. */
  capture: ({page, language}, provide, {project}) =>
    provide(name =>
      project.name.startsWith('accessibility')
        ? checkAccessibility(page, name)
        : captureScreen(page, language, name),
    ),
});

export {expect};
