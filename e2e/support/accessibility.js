import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];
const RENDER_DELAY = 350;

/** Runs axe on the current screen in both themes. */
export async function checkAccessibility(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(RENDER_DELAY);
    const {violations} = await new AxeBuilder({page})
      .options({resultTypes: ['violations']})
      .analyze();
    const failures = violations
      .filter(({impact}) => FAILING_IMPACTS.includes(impact))
      .flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect.soft(failures, `axe on ${name}, ${colorScheme}`).toEqual([]);
  }
}
