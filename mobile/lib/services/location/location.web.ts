import { createBrowserFreshnessCheck } from './locationFreshness';
import type { WatchLocation } from './types';

// A browser reports only changes, so silence is ambiguous until it is asked.
const ASK_AGAIN_MS = 15_000;

const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };
// A timeout runs only once the user has allowed location, so it reveals that.
const OPTIONS_AT_PROMPT = { ...OPTIONS, timeout: 2000 };

// Not expo-location, whose web watch drops errors, a denial among them.
export const watchLocation: WatchLocation = (watcher) => {
  const stopped = new AbortController();
  const isFresh = createBrowserFreshnessCheck();
  let isGranted = false;
  let watchId: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportAccess(access: 'granted' | 'denied') {
    isGranted = access === 'granted';
    watcher.onAccess(access);
  }

  function handlePosition({ coords, timestamp }: GeolocationPosition) {
    // The permission's state can stay at `prompt` after a grant for one visit.
    if (!isGranted) reportAccess('granted');
    clearTimeout(timer);
    timer = setTimeout(listen, ASK_AGAIN_MS);
    const reading = {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      isMocked: false,
    };
    if (isFresh(reading, timestamp)) watcher.onReading(reading);
  }

  function handleError(error: GeolocationPositionError) {
    if (error.code === error.PERMISSION_DENIED) return reportAccess('denied');
    if (isGranted) return;
    reportAccess('granted');
    listen();
  }

  function pause() {
    clearTimeout(timer);
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  }

  function listen() {
    pause();
    watchId = navigator.geolocation.watchPosition(
      handlePosition,
      handleError,
      isGranted ? OPTIONS : OPTIONS_AT_PROMPT
    );
  }

  function applyPermission({ state }: PermissionStatus, mayAsk: boolean) {
    if (stopped.signal.aborted) return;
    // Listening shows the prompt. Access is unknown until that is answered.
    if (state === 'prompt' && mayAsk) return listen();
    reportAccess(state === 'granted' ? 'granted' : 'denied');
    if (isGranted) listen();
    else pause();
  }

  void navigator.permissions.query({ name: 'geolocation' }).then((status) => {
    applyPermission(status, watcher.shouldAsk);
    status.addEventListener('change', () => applyPermission(status, false), {
      signal: stopped.signal,
    });
  });

  return () => {
    stopped.abort();
    pause();
  };
};
