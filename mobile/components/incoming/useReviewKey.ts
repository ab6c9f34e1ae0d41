/** A tablet is worked by touch. */
export const useReviewKey: (review: () => void) => object = () => ({});

export const hasKeys: boolean = false;
