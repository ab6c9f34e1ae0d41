/** A tablet is worked by touch. */
export const onReviewKey: (review: () => void) => object = () => ({});

export const hasKeys: boolean = false;
