/** Up to this many jobs are gathered and sorted in about 20 ms. */
export const MANY_JOBS = 30_000;
