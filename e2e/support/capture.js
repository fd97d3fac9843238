const VARIANTS = {
  light: {width: 390, colorScheme: 'light', textScale: 1},
  'dark-430': {width: 430, colorScheme: 'dark', textScale: 1},
  'large-text-360': {width: 360, colorScheme: 'light', textScale: 1.3},
};
const HEIGHT = 844;
const RELAYOUT_DELAY = 350;

/**
 * Runs in the page, which has no system text size: scales each text as the phone
 * would, within the limit that its Text component sets. Returns whether any text changed.
 */
function scaleText(textScale) {
  const scaledElements = document.querySelectorAll('[data-base-style]');
  for (const element of scaledElements) {
    Object.assign(element.style, JSON.parse(element.dataset.baseStyle));
    delete element.dataset.baseStyle;
  }
  if (textScale === 1) {
    return scaledElements.length > 0;
  }

  for (const element of document.querySelectorAll('#root [dir=auto]')) {
    let fiber =
      element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    const textProps = {};
    do {
      Object.assign(textProps, fiber.memoizedProps);
      fiber = fiber.return;
    } while (!fiber.stateNode);
    const scale =
      textProps.allowFontScaling === false
        ? 1
        : Math.min(textScale, textProps.maxFontSizeMultiplier ?? textScale);
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.dataset.baseStyle = JSON.stringify({
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    });
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
  return true;
}

async function applyVariant(page, {width, colorScheme, textScale}) {
  await page.setViewportSize({width, height: HEIGHT});
  await page.emulateMedia({colorScheme});
  await page.waitForTimeout(RELAYOUT_DELAY);
  if (await page.evaluate(scaleText, textScale)) {
    await page.waitForTimeout(RELAYOUT_DELAY);
  }
}

/**
 * Writes screenshots/<language>/<variant>/<name>.png for each variant.
 * SCREENSHOT_VARIANTS, a comma-separated list, limits the variants.
 */
export async function captureScreen(page, language, name) {
  const variantNames =
    process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

  for (const variantName of variantNames) {
    const variant = VARIANTS[variantName];
    await applyVariant(page, variant);
    await page.evaluate(() =>
      Promise.allSettled([...document.images].map(image => image.decode())),
    );
    await page.screenshot({
      path: `screenshots/${language}/${variantName}/${name}.png`,
    });
  }
  if (variantNames.at(-1) !== 'light') {
    await applyVariant(page, VARIANTS.light);
  }
}
