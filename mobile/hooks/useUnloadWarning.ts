/** A phone app is never reloaded, so only a browser has anything to ask. */
export const useUnloadWarning: (isDirty: boolean) => void = () => {};
