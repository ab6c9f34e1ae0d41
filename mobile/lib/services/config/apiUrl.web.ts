/** The backend serves the web build, so the two share an origin. */
export const apiUrl: string = '/api';
