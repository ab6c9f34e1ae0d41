/** A phone's app has no reload to outlast. */
export const tabStorage: Pick<Storage, 'getItem' | 'setItem'> = {
  getItem: () => null,
  setItem: () => {},
};
