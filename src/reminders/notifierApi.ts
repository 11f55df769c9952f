export type Permission = 'granted' | 'askable' | 'refused';

export interface Warning {
  /** One per day: a second with the same id takes the first one's place. */
  id: string;
  at: number;
  title: string;
  body: string;
}

/** The phone's local notifications. */
export interface Notifier {
  permission(): Promise<Permission>;
  requestPermission(channelName: string): Promise<Permission>;
  /** Leaves exactly these scheduled. */
  schedule(warnings: readonly Warning[], channelName: string): Promise<void>;
  /** Cancels what is scheduled and takes away what has come. */
  clear(): Promise<void>;
  onOpened(listener: () => void): () => void;
}
