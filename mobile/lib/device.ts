import type { Transport } from './api/transport';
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
  randomId(): string;
  /** A slow hash, for checking a password while offline. */
  hashPassword(password: string, salt: string): Promise<string>;
}
