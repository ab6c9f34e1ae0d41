import {
  button,
  choice,
  expect,
  expectAccessible,
  leaveAndReturn,
  loseReply,
  place,
  press,
  signIn,
  submitSignIn,
  test,
  visibleText,
} from '../support';
import { DESK, table, tableRows } from '../support/desk';
import { addAttempt } from '../support/officeSteps';

/** Attempts 445 m from the door, the first of the names being the newest. */
async function addFarAttempts(office, names: string[]) {
  const rule = await office.addRule({ maxDistanceM: 150 });
  const attempts = {};
  for (const recipientName of names.toReversed()) {
    const job = await office.addJob(office.coordinator, { recipientName });
    attempts[recipientName] = await addAttempt(office, job, {
      lat: job.lat + 0.004,
      basis: { ...job, rules: [rule] },
      flags: ['tooFar'],
      notes: 'Parked at the gate',
    });
  }
  return attempts;
}

const amend = (office, { id }, amendment) =>
  office.post(`/attempts/${id}/amendments`, amendment);

const awaiting = async (office) =>
  (await office.get('/attempts?queue=flagged')).items.map(
    (it) => it.recipientName
  );

test('flagged attempts are reviewed at the desk, and none unseen', async ({
  office,
  newDevice,
}) => {
  const { Cy, Di } = await addFarAttempts(office, ['Ann', 'Bo', 'Cy', 'Di']);
  const colleague = await office.addColleague();
  const page = await newDevice(DESK);
  await signIn(page, office.coordinator);
  await place(page, 'Flagged').click();
  const pane = page.getByRole('region', { name: 'Chosen attempt' });
  const rows = tableRows(page);
  const review = button(pane, 'Mark reviewed');
  await expect(pane).toContainText(
    '445 m from the address. The office rule for Harris County sets a limit of 150 m.'
  );
  await expect(pane).toContainText('Parked at the gate');
  await expectAccessible(page);

  await review.dblclick({ delay: 60 });
  await expect(pane).toContainText('Bo · ');
  await expect(place(page, 'Flagged')).toContainText('3');
  expect(await awaiting(office)).toEqual(['Bo', 'Cy', 'Di']);

  // Neither an arrival nor a colleague's review moves a row under the pointer.
  await rows.last().hover();
  await addFarAttempts(office, ['Eve']);
  await amend(colleague, Di, { kind: 'review' });
  await leaveAndReturn(page);
  await expect(button(page, 'Show 1 new attempt')).toBeVisible();
  await expect(rows).toHaveText([/^Bo/, /^Cy/, /^Di/]);
  await rows.last().click();
  await expect(pane).toContainText('By Kim Lee');
  await expect(review).toBeHidden();

  await press(page, 'ArrowUp');
  await expect(pane).toContainText('Cy · ');
  await amend(colleague, Cy, {
    kind: 'correct',
    reason: 'Wrong hour',
    changes: { attemptedAt: new Date(Date.now() - 3_600_000).toISOString() },
  });
  await leaveAndReturn(page);
  await expect(rows.nth(1)).toContainText('Time changed by hand');
  await review.click();
  await expect(pane).toContainText('it was amended meanwhile');
  await expect(pane).toContainText('Time changed by hand');
  expect(await awaiting(office)).toEqual(['Eve', 'Bo', 'Cy']);
  await review.click();

  // R does nothing for a moment after an attempt appears.
  await expect(async () => {
    await press(page, 'r');
    await expect(visibleText(page, 'Nothing to review')).toBeVisible({
      timeout: 500,
    });
  }).toPass();
  expect(await awaiting(office)).toEqual([]);
});

test('a narrow desk opens on the chosen attempt, with no word cut short', async ({
  office,
  newDevice,
}) => {
  await addFarAttempts(office, [...'ABCDEFGH']);
  const viewport = { width: 1024, height: 600 };
  const page = await newDevice({ ...DESK, viewport });
  await signIn(page, office.coordinator);
  await place(page, 'Flagged').click();
  await button(page, 'Mark reviewed').hover();
  const first = tableRows(page).first();
  await expect(first).toHaveAttribute('aria-selected', 'true');
  expect(await table(page).evaluate((it) => it.scrollTop)).toBe(0);
  const cutWords = await first.evaluate((row) =>
    [...row.querySelectorAll('*')]
      .filter((it) => it.scrollWidth > it.clientWidth)
      .map((it) => it.textContent)
  );
  expect(cutWords).toEqual([]);
});

test('on a phone, a review whose reply was lost is made once', async ({
  page,
  office,
}) => {
  const { Ann } = await addFarAttempts(office, ['Ann', 'Bo']);
  await page.goto('/incoming');
  await submitSignIn(page, office.coordinator);
  await choice(page, 'Flagged 2').click();
  await expect(
    visibleText(page, /sets a limit of 150 m/).first()
  ).toBeVisible();
  await expectAccessible(page);

  await loseReply(page, 'POST /attempts/*/amendments');
  await button(page, 'Mark reviewed').first().click();
  await expect(visibleText(page, 'Reviewed')).toBeVisible();
  await button(page, 'Mark reviewed').click();
  await expect(choice(page, 'Flagged 0')).toBeVisible();
  expect((await office.get(`/attempts/${Ann.id}`)).amendments).toHaveLength(1);
});
