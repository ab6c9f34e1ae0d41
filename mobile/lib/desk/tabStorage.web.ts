/** Outlasts a reload, and ends with the tab. */
export const tabStorage = sessionStorage;
