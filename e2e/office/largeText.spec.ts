import type { Page } from '@playwright/test';

import { button, expect, place, sidebar, signIn, test } from '../support';
import { DESK, tableRow } from '../support/desk';
import { addAttempt } from '../support/officeSteps';

/** The browser's own setting, whose usual value is 16. */
async function setTextSize(page: Page, standard: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard } });
}

test('with text at twice the size, an action leaves its title whole', async ({
  page,
  office,
}) => {
  await setTextSize(page, 32);
  await signIn(page, office.coordinator);
  await button(page, 'Rules').click();
  const title = page.getByRole('heading', { name: 'Rules', exact: true });
  await expect(title).toHaveCSS('font-size', '40px');
  expect((await title.boundingBox()).height).toBeLessThan(80);
});

test.describe('at the desk', () => {
  test.use(DESK);

  test('large text makes taller rows, and needs a wider window', async ({
    page,
    office,
  }) => {
    await addAttempt(office, await office.addJob(office.coordinator));
    await setTextSize(page, 20);
    await signIn(page, office.coordinator);
    await expect(tableRow(page, 'Jordan Avery')).toHaveCSS('height', '60px');
    await place(page, 'Incoming').click();
    await expect(tableRow(page, 'No answer')).toHaveCSS('height', '90px');
    await page.setViewportSize({ width: 1200, height: 900 });
    await expect(sidebar(page)).toBeHidden();
  });
});
