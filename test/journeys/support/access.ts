import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const TARGET = 44;
const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
const CONTROLS = ['a', 'button', 'input', 'textarea', ...ROLES.map((role) => `[role=${role}]`)];

/** What axe finds serious or critical. */
export async function axeFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' ')}`);
}

/** The controls that have no label, or are too small for a thumb. */
export const controlFindings = (page) =>
  page
    .locator(CONTROLS.join())
    .filter({ visible: true })
    .evaluateAll(
      (controls, target) =>
        controls
          .filter((control) => !control.closest('[aria-hidden=true]'))
          .flatMap(({ ariaLabel, innerText, outerHTML, offsetWidth, offsetHeight }) => {
            const label = ariaLabel ?? innerText;
            // An icon is a character too, but not one that can be read out.
            if (!/[\p{L}\p{N}]/u.test(label)) return `no label: ${outerHTML}`;
            const isSmall = Math.min(offsetWidth, offsetHeight) < target;
            return isSmall ? `only ${offsetWidth} by ${offsetHeight}: ${label}` : [];
          }),
      TARGET,
    );

/** Both kinds, for the phone app as it stands. */
export async function findingsOn(page) {
  return [...(await axeFindings(page)), ...(await controlFindings(page))];
}

/** The tour opens no sheet, so a journey that does checks it, once it has faded in. */
export async function expectAccessibleSheet(page) {
  await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
  await expect.poll(() => findingsOn(page)).toEqual([]);
}
