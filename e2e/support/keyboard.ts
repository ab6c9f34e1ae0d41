import type { Page } from '@playwright/test';

/**
 * Waits for the next frame, and for the timers that were due by then. A form
 * moves the focus by such a timer, which a person's keys never beat.
 */
export const settle = (page: Page) =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((done) => setTimeout(done));
  });

export async function press(page: Page, ...keys: string[]) {
  for (const key of keys) {
    await settle(page);
    await page.keyboard.press(key);
  }
}

/** Types wherever the focus is, and then presses these keys. */
export async function enter(page: Page, words: string, ...keys: string[]) {
  await settle(page);
  await page.keyboard.type(words);
  await press(page, ...keys);
}

/** Needs the `clipboard-write` permission. */
export async function paste(page: Page, words: string) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), words);
  await press(page, 'ControlOrMeta+v');
}
