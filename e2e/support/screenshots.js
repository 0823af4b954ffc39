const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');

const { expect, test } = require('./fixtures');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Saves the page as screenshots/<variant>/<name>.png, and checks it for serious accessibility violations. */
async function captureScreen(page, name, { isLoading = false } = {}) {
  if (!isLoading) {
    await expect(page.getByRole('progressbar', { name: /^(Loading|Carregando)$/ })).toHaveCount(0);
  }
  // A modal gets its role when it has finished opening.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    // The preview keeps covered screens in the page. A phone detaches them.
    .exclude('[aria-hidden="true"]')
    // A phone scrolls by touch; this rule is about keyboards.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
    animations: 'disabled',
    fullPage: true,
  });

  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(seriousViolations.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html}`)).toEqual([]);
}

module.exports = { captureScreen };
