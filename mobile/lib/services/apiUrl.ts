import { buildSettings } from './buildSettings';

export const apiUrl: string = buildSettings.apiUrl;
