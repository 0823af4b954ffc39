const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');

const { expect, test } = require('./fixtures');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// axe is the slowest step, and its findings depend on the theme and the language, not the size.
const ACCESSIBILITY_VARIANTS = ['dark-pt-BR-390', 'light-en-390'];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    // The preview keeps covered screens in the page. A phone detaches them.
    .exclude('[aria-hidden="true"]')
    // A phone scrolls by touch; this rule is about keyboards.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Saves the page as screenshots/<variant>/<name>.png, and checks it for serious accessibility violations. */
async function captureScreen(page, name, { isLoading = false } = {}) {
  if (!isLoading) {
    await expect(page.getByRole('progressbar', { name: /^(Loading|Carregando)$/ })).toHaveCount(0);
  }
  // A modal gets its role when it has finished opening.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  // A chart draws one render after its width is measured.
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(() => setTimeout(resolve, 100), { timeout: 500 })),
  );

  const variant = test.info().project.name.replace('screenshots-', '');
  if (ACCESSIBILITY_VARIANTS.includes(variant)) {
    expect.soft(await listSeriousViolations(page), name).toEqual([]);
  }
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
    animations: 'disabled',
    fullPage: true,
  });
}

module.exports = { captureScreen };
