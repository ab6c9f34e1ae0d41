export const attemptScreens = {};
