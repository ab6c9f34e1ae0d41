import {
  button,
  choice,
  expect,
  interceptNext,
  signIn,
  test,
  visibleText,
} from '../support';
import { DESK } from '../support/desk';
import {
  HEADINGS,
  chooseFile,
  jobRow,
  jobRows,
  sheetFile,
} from '../support/importSteps';
import { allJobs, choose } from '../support/officeSteps';

test.use(DESK);

test('the sheets of a workbook are imported one after the other', async ({
  page,
  office,
  server,
}) => {
  await office.addClient('Bayou Legal');
  await signIn(page, office.coordinator);
  await button(page, 'Import').click();
  const sheets = {
    May: [HEADINGS, ...jobRows(3)],
    June: [HEADINGS, jobRow(7)],
  };
  await chooseFile(page, sheetFile('spring.xlsx', sheets));
  await choose(page, 'Client', 'Bayou Legal');
  await choose(page, 'Server', server.name);

  const json = {
    code: 'invalid',
    message: 'Invalid',
    fields: { 'Cell D4': 'No such county.' },
  };
  await interceptNext(page, 'POST /imports', (it) =>
    it.fulfill({ status: 422, json })
  );
  await button(page, 'Import 3 jobs').click();
  await expect(visibleText(page, 'Cell D4: No such county.')).toBeVisible();
  await button(page, 'Import 3 jobs').click();

  await button(page, 'Back to the sheet').click();
  await choice(page, 'Already jobs 3').click();
  await button(page, /^Sheet 1 of 2/).click();
  await visibleText(page, 'June').click();
  await expect(choice(page, 'All 1')).toBeChecked();
  await button(page, 'Import 1 job').click();
  await expect(visibleText(page, '1 job imported')).toBeVisible();
  expect(await allJobs(office)).toHaveLength(4);
});
