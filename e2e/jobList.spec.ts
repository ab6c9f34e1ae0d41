import { button, expect, signIn, test } from './support';

const cards = (page) => button(page, /Preston St/);
const cardDueIn = (page, year) => button(page, new RegExp(`Jan 1, ${year}`));

/** Jobs that are due one a year, from 2101. */
async function addJobs(office, server, count) {
  for (let year = 2101; year <= 2100 + count; year++) {
    await office.addJob(server, { dueDate: `${year}-01-01` });
  }
}

/** The number of cards, once the list has stopped adding any. */
async function finalCardCount(page) {
  const count = await cards(page).count();
  await page.waitForTimeout(500);
  return count === (await cards(page).count()) ? count : finalCardCount(page);
}

async function scrollTo(page, card, step) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await expect(card).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 30_000, intervals: [100] });
}

test('a long list scrolls to its end with no idle time, and keeps its place', async ({
  page,
  office,
  server,
}) => {
  await addJobs(office, server, 25);
  await page.addInitScript('window.requestIdleCallback = () => 1');
  await signIn(page, server);
  const last = cardDueIn(page, 2125);
  await scrollTo(page, last, 2000);

  await last.click();
  await button(page, 'Attempt History').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();
});

test('a card stays with its job when a sync adds jobs above it', async ({
  page,
  office,
  server,
}) => {
  await addJobs(office, server, 40);
  await signIn(page, server);
  const card = cardDueIn(page, 2120);
  await scrollTo(page, card, 300);
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await card.focus();

  await addJobs(office, server, 3);
  // A real click would take the focus from the card.
  await button(page, 'Sync').dispatchEvent('click');
  await expect(page.getByText('43', { exact: true })).toBeVisible();
  await expect(card).toBeFocused();
  await expect(card).toBeInViewport();
});

test("a search's results scroll to their end", async ({
  page,
  office,
  server,
}) => {
  await addJobs(office, server, 25);
  await signIn(page, server);
  await page.getByRole('searchbox').fill('jordan');
  await scrollTo(page, cardDueIn(page, 2125), 2000);
});

test('only nearby cards are drawn after a search has moved them', async ({
  page,
  office,
  server,
}) => {
  await addJobs(office, server, 40);
  await office.addJob(server, {
    recipientName: 'Pat Second',
    dueDate: '2101-06-01',
  });
  await signIn(page, server);
  const search = page.getByRole('searchbox');
  for (const [query, second] of [
    ['jordan', 'Jordan'],
    ['', 'Pat'],
  ]) {
    await search.fill(query);
    await expect(cards(page).nth(1)).toContainText(second);
    expect(await finalCardCount(page)).toBeLessThan(20);
  }
  await scrollTo(page, cardDueIn(page, 2140), 2000);
  await scrollTo(page, cardDueIn(page, 2101), -2000);
});
