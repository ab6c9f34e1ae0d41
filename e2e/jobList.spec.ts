import { button, expect, signIn, test } from './support';

const cards = (page) => button(page, /Preston St/);
const cardDueIn = (page, year) => button(page, new RegExp(`Jan 1, ${year}`));

/** Jobs that are due one a year, from 2101. */
async function addJobs(office, server, count) {
  for (let year = 2101; year <= 2100 + count; year++) {
    await office.addJob(server, { dueDate: `${year}-01-01` });
  }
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

test('the whole list scrolls again after a search has moved its cards', async ({
  page,
  office,
  server,
}) => {
  await addJobs(office, server, 40);
  await signIn(page, server);
  const search = page.getByRole('searchbox');
  await search.fill('CV-103');
  await expect(cards(page).first()).toContainText('CV-1030');
  await search.clear();
  await scrollTo(page, cardDueIn(page, 2140), 2000);
  await scrollTo(page, cardDueIn(page, 2101), -2000);
});
