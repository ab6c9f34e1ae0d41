import { button, field } from '../attemptSteps';
import { expect, signIn, test } from '../support';

test('the browser’s Back and reload ask before dropping an edit', async ({
  page,
  office,
}) => {
  await signIn(page, office.coordinator);
  await button(page, 'New job').click();
  const caseNumber = field(page, 'Case number');
  await caseNumber.fill('CV-77');

  await page.goBack();
  await button(page, 'Keep editing').click();
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(caseNumber).toHaveValue('CV-77');
});
