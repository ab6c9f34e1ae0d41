import type { WatchLocation } from './types';

// A browser reports only changes, so silence is ambiguous until it is asked.
const ASK_AGAIN_MS = 15_000;

// Not expo-location, whose web watch drops errors, a denial among them.
export const watchLocation: WatchLocation = (watcher) => {
  const stopped = new AbortController();
  let watchId: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function pause() {
    clearTimeout(timer);
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  }

  function listen() {
    pause();
    watchId = navigator.geolocation.watchPosition(
      ({ coords }) => {
        clearTimeout(timer);
        timer = setTimeout(listen, ASK_AGAIN_MS);
        watcher.onReading({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          isMocked: false,
        });
      },
      (error) => {
        if (error.code === error.PERMISSION_DENIED) watcher.onAccess('denied');
      },
      { enableHighAccuracy: true, maximumAge: 0 }
    );
  }

  function applyPermission({ state }: PermissionStatus, mayAsk: boolean) {
    if (stopped.signal.aborted) return;
    const mayListen = state === 'granted' || (state === 'prompt' && mayAsk);
    watcher.onAccess(mayListen ? 'granted' : 'denied');
    if (mayListen) listen();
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
