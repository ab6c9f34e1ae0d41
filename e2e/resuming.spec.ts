import {
  button,
  choice,
  expect,
  expectAccessible,
  expectCameraClosed,
  expectFix,
  expectStored,
  field,
  metresAway,
  openJob,
  openNewAttempt,
  press,
  receivedAttempt,
  signIn,
  storedPhotos,
  storedValues,
  takePhotos,
  test,
  visibleText,
} from './support';

let job;

// Each test starts on a form that is ready to save, with a photo and a note.
test.beforeEach(async ({ page, office, server }) => {
  job = await openNewAttempt({ page, office, server });
  await choice(page, 'Posted').click();
  await expectFix(page);
  await takePhotos(page);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await writeNote(page, 'Taped to the door');
});

async function writeNote(page, text) {
  await expectCameraClosed(page);
  await field(page, 'Notes').fill(text);
  await expectStored(page, text);
}

async function killAndSignIn(page, server) {
  await page.close();
  await page.context().setOffline(false);
  const again = await page.context().newPage();
  await signIn(again, server);
  return again;
}

test('Discard asks first, and says what is lost', async ({ page }) => {
  for (const name of ['Back', 'New Attempt', 'Discard'])
    await button(page, name).click();
  await expect(page.getByText(/^Its photo and what you entered/)).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(visibleText(page, 'Taped to the door')).toBeVisible();

  await button(page, 'Discard').click();
  await button(page, 'Discard draft').click();
  await expect(field(page, 'Notes')).toHaveValue('');
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});

test.describe('a draft whose job the office has changed', () => {
  const corrected = {
    addressLine: '1010 Preston St',
    lat: metresAway(60).latitude,
  };

  async function resume(page, server) {
    const again = await killAndSignIn(page, server);
    await openJob(again, job);
    await button(again, 'New Attempt').click();
    await button(again, 'Resume').click();
    return again;
  }

  test('asks nothing about a new due date', async ({
    page,
    office,
    server,
  }) => {
    await office.call('PUT', `/jobs/${job.id}`, {
      ...job,
      dueDate: '2099-07-01',
    });
    const again = await resume(page, server);
    await expect(field(again, 'Notes')).toHaveValue('Taped to the door');
  });

  for (const [answer, addressLine, distanceM] of [
    ['Use the new details', '1010 Preston St', 60],
    ['Keep the old details', '1001 Preston St', 0],
  ] as const) {
    test(`asks once: ${answer}`, async ({ page, office, server }) => {
      await office.call('PUT', `/jobs/${job.id}`, { ...job, ...corrected });
      const asked = await resume(page, server);
      await expect(asked.getByRole('dialog')).toContainText(
        /Old1001 Preston St.*New1010 Preston St.*Moved 60 m/s
      );
      await expectAccessible(asked);
      const unanswered = await storedValues(asked);
      await button(asked, answer).click();
      await expect.poll(() => storedValues(asked)).not.toEqual(unanswered);
      await expect(field(asked, 'Notes')).toHaveValue('Taped to the door');

      const again = await resume(asked, server);
      await button(again, 'Save').click();
      expect(await receivedAttempt(office, job)).toMatchObject({
        basis: { addressLine },
        distanceM: expect.closeTo(distanceM, 0),
        notes: 'Taped to the door',
        photoIds: [expect.any(String)],
      });
    });
  }
});

test.describe('a pending attempt', () => {
  test.beforeEach(async ({ page, context }) => {
    await context.setOffline(true);
    await button(page, 'Save').click();
    await expect(visibleText(page, 'Pending')).toBeVisible();
  });

  /** Ends on the Unsent screen, online, after the login sync. */
  async function killDuringEdit({ page, office, server }) {
    await button(page, 'Edit').click();
    await takePhotos(page);
    await button(page, 'Done').click();
    await expect(button(page, 'Photo 2')).toBeVisible();
    await writeNote(page, 'Taped to the gate');

    const again = await killAndSignIn(page, server);
    await button(again, /not sent until you finish or discard/).click();
    await expect(
      visibleText(again, 'You have an unfinished edit')
    ).toBeVisible();
    expect(await office.attemptsOf(job)).toEqual([]);
    return again;
  }

  test('offers a killed edit back, with its photo', async ({
    page,
    office,
    server,
  }) => {
    const again = await killDuringEdit({ page, office, server });
    await expectAccessible(again);
    await button(again, 'Resume edit').click();
    await expect(button(again, 'Photo 2')).toBeVisible();
    await button(again, 'Save').click();
    expect((await receivedAttempt(office, job)).notes).toBe(
      'Taped to the gate'
    );
    expect(await office.photosOf(job)).toHaveLength(2);
  });

  test('is sent as saved once a killed edit is discarded', async ({
    page,
    office,
    server,
  }) => {
    const again = await killDuringEdit({ page, office, server });
    await button(again, 'Discard edit').click();
    await expect(again.getByText(/changes and 1 new photo/)).toBeVisible();
    await button(again, 'Discard').click();
    expect((await receivedAttempt(office, job)).notes).toBe(
      'Taped to the door'
    );
    expect(await office.photosOf(job)).toHaveLength(1);
  });

  test('is sent after a kill if its edit changed nothing', async ({
    page,
    office,
    server,
  }) => {
    await button(page, 'Edit').click();
    await choice(page, 'Posted').click();
    await killAndSignIn(page, server);
    expect(await office.attemptsOf(job)).toHaveLength(1);
  });

  async function reconnectWhileAsked(page) {
    await button(page, 'Delete').click();
    await expect(page.getByText('Delete this attempt?')).toBeVisible();
    await page.context().setOffline(false);
    await expect(page.getByText(/waiting its turn/)).toBeVisible();
    // Nothing happens that could be waited for, so give an upload time to.
    await page.waitForTimeout(1500);
  }

  test('waits for Delete when the connection returns', async ({
    page,
    office,
  }) => {
    await reconnectWhileAsked(page);
    await button(page.getByRole('dialog'), 'Delete').dblclick();
    await expect(page.getByText('Attempt deleted')).toBeVisible();
    expect(await office.attemptsOf(job)).toEqual([]);
  });

  for (const [way, close] of Object.entries({
    Cancel: (page) => button(page, 'Cancel').click(),
    Escape: (page) => press(page, 'Escape'),
    'a kill': killAndSignIn,
  })) {
    test(`is sent once ${way} ends that question`, async ({
      page,
      office,
      server,
    }) => {
      await reconnectWhileAsked(page);
      expect(await office.attemptsOf(job)).toEqual([]);
      await close(page, server);
      expect((await receivedAttempt(office, job)).outcome).toBe('posted');
    });
  }
});
