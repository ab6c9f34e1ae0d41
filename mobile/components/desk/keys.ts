import type { ListKeys } from './types';

/** A phone has no such keys. */
export const useListKeys: (keys: ListKeys) => void = () => {};
