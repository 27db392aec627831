/** The keychain, or the nearest thing that the platform has. Keys match `[\w.-]+`. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Small and durable: the queue, drafts and preferences. `set` throws when it cannot save. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Reports keys changed by another running copy of the app, such as a second browser tab. */
  onExternalChange(listener: (key: string) => void): () => void;
}

/** Large and replaceable: copies of server data. It is apart so that it never starves the queue. */
export interface CacheStore {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
}
