import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { photoKey } from '../../backend/media/types';
import {
  button,
  expect,
  openNewJob,
  receivedAttempt,
  recordAttempt,
  test,
  visibleText,
} from '../support';
import { goTo, row } from '../support/officeSteps';

test('a record says that a photo is missing, and shows no altered one', async ({
  page,
  backend,
  office,
  server,
  newDevice,
}) => {
  const job = await openNewJob({ page, office, server }, { minPhotos: 1 });
  await recordAttempt(page);
  const attempt = await receivedAttempt(office, job);
  const [photo] = await office.photosOf(job);
  const otherPicture = await office.download(photo.thumbnailUrl);
  await writeFile(
    join(backend.dataDir, 'photos', photoKey(photo)),
    otherPicture
  );
  const ownJob = await office.addJob(office.coordinator);
  await office.post('/attempts/resent', {
    attempt: {
      ...attempt,
      id: crypto.randomUUID(),
      jobId: ownJob.id,
      userId: undefined,
      outcome: 'substitute',
      flags: [],
      photoIds: [crypto.randomUUID(), crypto.randomUUID()],
    },
    photos: [],
  });

  const desk = await newDevice();
  await goTo(desk, office, 'Incoming');
  await row(desk, 'Sent without a photo').click();
  await expect(visibleText(desk, '2 photos are missing')).toBeVisible();
  await expect(visibleText(desk, 'No photos yet')).toHaveCount(0);

  await button(desk, 'Back').click();
  await row(desk, 'Posted').click();
  await expect(visibleText(desk, 'The photo did not load')).toBeVisible();
  await button(desk, 'Photo 1').click();
  await expect(visibleText(desk, /copy may be damaged/)).toBeVisible();
});
