import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/test';
import { tour } from './support/tour';

/** Runs in the page. Names each control that lacks a role, a name or the size, and each unannounced error. */
function audit() {
  const shown = (selector) =>
    [...document.querySelectorAll(`#phone :is(${selector})`)].filter(
      (it) => it.checkVisibility({ visibilityProperty: true }) && !it.closest('[aria-hidden=true]'),
    );
  const faults = shown('button, a, input, textarea, [tabindex="0"]').flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    const checks = {
      'no role': !control.role && !control.matches('button, input, textarea'),
      'no name': !control.ariaLabel,
      [`${width} by ${height}`]: Math.min(width, height) < 47.9,
    };
    return Object.keys(checks)
      .filter((fault) => checks[fault])
      .map((fault) => `${control.ariaLabel ?? control.outerHTML.slice(0, 80)}: ${fault}`);
  });
  return shown('[aria-invalid=true]').length > shown('[role=alert]').length
    ? [...faults, 'an error is not announced']
    : faults;
}

for (const [colorScheme, width] of [
  ['light', 320],
  ['dark', 390],
]) {
  test.describe(() => {
    test.use({ colorScheme, viewport: { width, height: 844 } });

    test(`every screen is accessible in the ${colorScheme} theme`, async ({ app }) => {
      test.setTimeout(400_000);
      await tour(app, async (name) => {
        const { violations } = await new AxeBuilder({ page: app.page })
          .include('#phone')
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
        expect.soft([...serious, ...(await app.page.evaluate(audit))], name).toEqual([]);
      });
    });
  });
}
