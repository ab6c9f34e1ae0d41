/** A file of its own, which a server's page never reads. */
export const loadOffice = () => import('./OfficeNavigator');

/** A page older than the backend asks for a file that is no longer there. */
export const reloadApp = () => location.reload();
