/** A phone's screen reader and keyboard already press every control. */
export const pressOnSpace: (onPress: () => void) => object = () => ({});
