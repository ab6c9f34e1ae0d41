export { silentCrashLog as crashLog } from './silentCrashLog';
