export const officeScreens = {};
