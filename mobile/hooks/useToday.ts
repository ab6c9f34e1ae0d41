import { useSyncExternalStore } from 'react';

import { AppState } from 'react-native';

import { calendarDayOf } from '@psf/core';

const MINUTE = 60_000;

function subscribe(listener: () => void) {
  const timer = setInterval(listener, MINUTE);
  const foreground = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

const today = () => calendarDayOf(Date.now());

/** This device's calendar day, which turns over while a screen stays open. */
export const useToday = () => useSyncExternalStore(subscribe, today);
