import type { Transport } from './api/transport';
import type { Tabs } from './services/tabs/types';
import type {
  AppActivity,
  Clock,
  Connectivity,
  CrashLog,
  FileStore,
  KeyValueStore,
  SecretStore,
} from './services/types';

/** Everything that the runtime needs from outside, so tests can replace it. */
export interface Device {
  clock: Clock;
  keyValue: KeyValueStore;
  files: FileStore;
  secrets: SecretStore;
  connectivity: Connectivity;
  appActivity: AppActivity;
  crashLog: CrashLog;
  transport: Transport;
  /** Only in a browser, where several tabs can run the app on one storage. */
  tabs?: Tabs;
  randomId(): string;
  /** A slow hash, for checking a password while offline. */
  hashPassword(password: string, salt: string): Promise<string>;
}

/** Whether this copy of the app is the one that may write the outbox and downloads. */
export const ownsStorage = ({ tabs }: Device) => tabs?.isOwner() ?? true;
