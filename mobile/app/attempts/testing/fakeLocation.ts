/** Stands in for expo-location. `gps` is the phone's side of it. */
export const gps = {
  isOn: true,
  permission: {},
  /** What the user answers to the system's prompt. */
  answer: {},
  watchers: new Set<(location) => void>(),
};

export const Accuracy = { Highest: 5 };

export const hasServicesEnabledAsync = async () => gps.isOn;

export const getForegroundPermissionsAsync = async () => gps.permission;

export async function requestForegroundPermissionsAsync() {
  gps.permission = await gps.answer;
  return gps.permission;
}

export async function watchPositionAsync(_options, watcher) {
  gps.watchers.add(watcher);
  return { remove: () => gps.watchers.delete(watcher) };
}
