import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { photoKey } from '../../backend/media/types';
import {
  button,
  choice,
  expect,
  field,
  openJob,
  openNewJob,
  receivedAttempt,
  recordAttempt,
  signIn,
  test,
  visibleText,
} from '../support';
import { goTo, row } from '../support/officeSteps';
import { addProvableJob } from '../support/proofs';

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

test('the office gives up a photo that no backup has, and the proof says so', async ({
  page,
  backend,
  office,
  server,
  newDevice,
}) => {
  const job = await addProvableJob(office, server);
  await signIn(page, server);
  await openJob(page, job);
  await recordAttempt(page);
  await receivedAttempt(office, job);
  const [photo] = await office.photosOf(job);
  await rm(join(backend.dataDir, 'photos', photoKey(photo)));
  await button(page, 'Sign proof').click();
  await expect(visibleText(page, /^Only the office can do this/)).toBeVisible();

  const desk = await newDevice();
  await goTo(desk, office);
  await button(desk, 'Incoming').waitFor();
  await desk.goto(`/jobs/${job.id}/proofs/service/${server.id}`);
  await row(desk, 'record it as lost').click();
  await field(desk, 'What happened to it').fill('The disk failed');
  await button(desk, 'Record as lost').click();
  await expect(row(desk, 'record it as lost')).toHaveCount(0);
  await choice(desk, 'Read as text').click();
  await expect(visibleText(desk, /no longer holds its file/)).toBeVisible();
});
