export type BackupStoreStatus = 'ready' | 'offline' | 'unreachable' | 'refused';

/** A place outside the app's own storage that holds one backup. */
export interface BackupStore {
  upload(json: string): Promise<void>;
  /** The last upload, or null if there is none. */
  download(): Promise<string | null>;
  status(): Promise<BackupStoreStatus>;
}
