import type { FileService } from './exchange/files';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** Everything that the app needs from the device. An entry point supplies the implementation. */
export interface DeviceServices {
  storage: KeyValueStorage;
  files: FileService;
  getNow: () => Date;
  createId: () => string;
  getLanguageCode: () => string | null;
  openUrl: (url: string) => Promise<unknown>;
  /** Reports the current state and each change. Returns the unsubscribe function. */
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => () => void;
}
