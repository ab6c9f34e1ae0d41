import { type Locator, type Page, expect } from '@playwright/test';
import { setTimeout as pause } from 'node:timers/promises';

const FINGER_DOWN_MS = 40;

/** Real touches, which unlike a locator's wait for nothing between them. */
export async function createThumb(page: Page, gapMs: number) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const reached = await page.evaluateHandle(() => {
    const controls = new Set();
    const note = ({ target }) => {
      const control = target.closest('button, input, textarea, [role=radio]');
      if (control) controls.add(control);
    };
    addEventListener('click', note, true);
    return controls;
  });

  /** A spot on a control that is ready, so far across and down it. */
  async function aim(target: Locator, across = 0.5, down = 0.5) {
    await target.click({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    return { x: x + width * across, y: y + height * down };
  }

  async function tap(...spots) {
    const sent = [];
    for (const spot of spots) {
      if (sent.length > 0) await pause(gapMs);
      sent.push(touch('touchStart', { ...spot, radiusX: 10, radiusY: 10 }));
      await pause(FINGER_DOWN_MS);
      sent.push(touch('touchEnd'));
    }
    await Promise.all(sent);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  /** How long each spot that is now covered stays so. */
  const guardTimes = () =>
    page.evaluate(() =>
      document
        .getAnimations()
        .filter(({ effect }) => effect.getKeyframes().length === 0)
        .map(({ effect }) => effect.getTiming().duration)
    );

  /** Taps twice, a little apart, and fails if that reaches a second control. */
  async function doubleTap(target: Locator, across?: number, down?: number) {
    const { x, y } = await aim(target, across, down);
    await reached.evaluate((controls) => controls.clear());
    // A busy machine stretches the gap, so the guard's time is read, not raced.
    const restartGuardClock = await stopGuardClock(page);
    await tap({ x, y }, { x: x + 6, y: y + 6 });
    expect(await reached.evaluate((controls) => controls.size)).toBe(1);
    for (const ms of await guardTimes()) {
      expect(ms).toBeGreaterThan(gapMs + FINGER_DOWN_MS);
    }
    await restartGuardClock();
  }

  return { aim, tap, doubleTap };
}

/** Slows the double-tap guard to this rate, until the returned function is called. */
export async function slowGuardClock(page: Page, rate: number) {
  const devTools = await page.context().newCDPSession(page);
  const playAt = (playbackRate) =>
    devTools.send('Animation.setPlaybackRate', { playbackRate });
  await playAt(rate);
  return () => playAt(1);
}

/** Keeps a guarded spot guarded, until the returned function is called. */
export const stopGuardClock = (page: Page) => slowGuardClock(page, 0);
