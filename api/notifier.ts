/** `denied` means that only the system settings can grant it now. */
export type Permission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. */
export interface Notifier {
  schedule(id: string, date: Date, title: string, body: string): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Reports each tap, also the one that launched the app. Returns how to stop listening. */
  onTap(listener: (id: string) => void): () => void;
}
