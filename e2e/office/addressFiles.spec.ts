import { gzipSync } from 'node:zlib';

import {
  HARRIS_ADDRESS,
  button,
  expect,
  link,
  place,
  signIn,
  test,
  visibleText,
} from '../support';
import { DESK } from '../support/desk';
import { chooseFile } from '../support/importSteps';
import {
  addAttempt,
  dialog,
  fill,
  input,
  save,
  tick,
} from '../support/officeSteps';

test.use(DESK);

const { lat, lon } = HARRIS_ADDRESS;
const DOWNLOAD = gzipSync(
  JSON.stringify({
    type: 'Feature',
    properties: { number: '1001', street: 'PRESTON ST', postcode: '77002' },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  })
);
const ZIP_CENTER = { lat: null, lon: null };
const IN_HARRIS =
  '1001 Preston St seems to be in Harris County, not Waller County';

const upload = (page, buffer: Buffer) =>
  chooseFile(
    page,
    { name: 'source.geojson.gz', mimeType: 'application/gzip', buffer },
    'Upload a file'
  );

test('an uploaded file renews a pin, which an open editor then keeps', async ({
  page,
  office,
  server,
  newDevice,
}) => {
  const job = await office.addJob(server, { ...ZIP_CENTER, county: 'Waller' });
  await office.addJob(server, { ...ZIP_CENTER, addressLine: '7 Elm St' });
  const editor = await newDevice();
  await signIn(editor, office.coordinator);
  await editor.goto(`/jobs/${job.id}/edit`);
  await expect(input(editor, 'Recipient')).toHaveValue(job.recipientName);

  await signIn(page, office.coordinator);
  await place(page, 'Address files').click();
  await expect(link(page, 'tl_2025_48201_addrfeat.zip')).toBeVisible();
  await upload(page, DOWNLOAD.subarray(0, -9));
  await expect(visibleText(page, /^It is not a whole gzip file/)).toBeVisible();

  await upload(page, DOWNLOAD);
  await expect(visibleText(page, '1 pin would improve')).toBeVisible();
  await button(page, 'Renew 1 pin').click();
  await expect(visibleText(page, '1 pin renewed')).toBeVisible();
  await expect(visibleText(page, '1 pin is still a ZIP center')).toBeVisible();
  await expect(visibleText(page, IN_HARRIS)).toBeVisible();

  await button(page, /^Remove Harris County, TX/).click();
  await button(dialog(page), 'Remove').click();
  await expect(visibleText(page, 'No address files yet')).toBeVisible();

  await fill(editor, { Recipient: 'Jordan B. Avery' });
  await save(editor);
  expect(await office.get(`/jobs/${job.id}`)).toMatchObject({
    ...{ lat, lon, pinSource: 'point' },
    recipientName: 'Jordan B. Avery',
  });

  await visibleText(page, IN_HARRIS).click();
  await button(page, 'Use Harris County').click();
  await save(page);
  await expect(visibleText(page, 'No address files yet')).toBeVisible();
  await expect(visibleText(page, '1 address to check')).toBeHidden();
});

test('one click adopts a visit’s position, and the editor undoes it', async ({
  page,
  office,
}) => {
  const job = await office.addJob(office.coordinator, {
    ...ZIP_CENTER,
    county: 'Waller',
  });
  await addAttempt(office, job, { lat, lon });
  const stored = () => office.get(`/jobs/${job.id}`);
  await signIn(page, office.coordinator);
  await page.goto(`/jobs/${job.id}`);
  await expect(
    visibleText(page, /^Moves it .* from the ZIP center$/)
  ).toBeVisible();
  await button(page, 'Use this position as the pin').click();
  await expect(button(page, 'Use this position as the pin')).toBeHidden();
  expect(await stored()).toMatchObject({ lat, lon, pinSource: 'manual' });

  await visibleText(page, IN_HARRIS).click();
  await button(page, 'Use Harris County').click();
  await fill(page, { 'Exact coordinates': '' });
  await tick(page, 'Use the ZIP center');
  await save(page);
  expect(await stored()).toMatchObject({ lat: job.lat, pinSource: 'zip' });
});
