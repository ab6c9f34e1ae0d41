import type { MouseEvent } from 'react';

import {
  DOUBLE_CLICK_RADIUS,
  DOUBLE_TAP_MS,
  DOUBLE_TAP_RADIUS,
  type Spot,
  isNear,
} from './doubleTap';

let stopWatching: (() => void) | undefined;

/** Takes the taps at a spot, until there has been none for a moment. */
function coverSpot({ pageX, pageY }: Spot) {
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: 10_000, // A modal is at 9999.
    left: `${pageX - scrollX - DOUBLE_TAP_RADIUS}px`,
    top: `${pageY - scrollY - DOUBLE_TAP_RADIUS}px`,
    padding: `${DOUBLE_TAP_RADIUS}px`,
    borderRadius: '50%',
    touchAction: 'manipulation',
  });
  document.body.append(cover);

  // Unlike a timer, an animation starts counting when the change is painted.
  const countdown = cover.animate(null, DOUBLE_TAP_MS);
  countdown.onfinish = () => cover.remove();
  // A mouse that clicks on steadily is working down a list, and must get through.
  const restart = ({ pointerType }: PointerEvent) => {
    if (pointerType !== 'mouse') countdown.currentTime = 0;
  };
  cover.onpointerdown = restart;
  cover.onpointerup = restart;
  // The focus stays where it is.
  cover.onmousedown = (event) => event.preventDefault();
  return cover;
}

function isAtSpot(control: Element, { pageX, pageY }: Spot) {
  const found = document.elementFromPoint(pageX - scrollX, pageY - scrollY);
  // A disabled control lets a tap through to its parent.
  const isDisabled = control.ariaDisabled === 'true';
  return control.contains(found) || (isDisabled && found?.contains(control));
}

/** Waits for the control to go or move. Any other input ends the guard at once. */
function coverWhenGone(control: Element, spot: Spot) {
  const { top } = control.getBoundingClientRect();
  const listening = new AbortController();
  const options = { capture: true, passive: true, signal: listening.signal };
  const changes = new MutationObserver(check);
  let cover: Element | undefined;

  function stop() {
    changes.disconnect();
    listening.abort();
    cover?.remove();
  }

  function stopIfAimed(at: PointerEvent) {
    const isMouse = at.pointerType === 'mouse';
    if (isMouse && !isNear(at, spot, DOUBLE_CLICK_RADIUS)) stop();
  }

  function check() {
    const isInPlace =
      control.isConnected &&
      Math.abs(control.getBoundingClientRect().top - top) <=
        DOUBLE_TAP_RADIUS &&
      isAtSpot(control, spot);
    if (isInPlace) return;
    changes.disconnect();
    removeEventListener('scroll', check, options);
    cover = coverSpot(spot);
  }

  changes.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
  addEventListener('scroll', check, options);
  addEventListener('pointerdown', (at) => isNear(at, spot) || stop(), options);
  addEventListener('pointermove', stopIfAimed, options);
  for (const type of ['keydown', 'input', 'wheel', 'pointercancel']) {
    addEventListener(type, stop, options);
  }
  return stop;
}

/**
 * Covers the spot of a press for a moment once its control has left it. That
 * guards text fields too, and a tool that drives the browser waits for it.
 */
export const useTapGuard = (onPress: () => void) => ({
  onPress({ currentTarget, detail: clickCount, pageX, pageY }: MouseEvent) {
    stopWatching?.();
    // A key or a screen reader presses at no spot.
    if (clickCount > 0) {
      stopWatching = coverWhenGone(currentTarget, { pageX, pageY });
    }
    onPress();
  },
});
