import type { StoredFile } from '@toeboard/contracts';
import type { StoreApi } from 'zustand/vanilla';
import { ApiError } from '../../api/api-error';
import type { DeviceFiles, PickedFile } from '../../device/files';
import type { KeyValueStore } from '../../device/storage';
import { attachment, type QueuedWrite, type QueueEntry } from './entry';
import { createEntryStore, type QueueState } from './entry-store';
import { discardedWith, neededBy } from './order';
import { createSender, type SenderOptions } from './sender';

const DEVICE_FULL = {
  statusCode: 507,
  code: 'device_full',
  message: "This couldn't be saved on the device. Free some space and try again.",
};

interface QueueOptions extends SenderOptions {
  device: SenderOptions['device'] & {
    store: KeyValueStore;
    files: Pick<DeviceFiles, 'keep'>;
    newId(): string;
  };
  /** Hears of each acknowledgement and refusal, another tab's too. */
  onAnswer?(entry: QueueEntry): void;
}

/** Adds work in one organization. Each method throws an ApiError when the device cannot save. */
export interface QueueWriter {
  add<Input>(write: QueuedWrite<Input>, input: Input): QueueEntry<Input>;
  /** Posts a file to the write's route, as multipart. */
  upload<Input>(write: QueuedWrite<Input>, input: Input, file: PickedFile): Promise<StoredFile>;
  /** Uploads a file for a later write to name by its key. That write waits for it. */
  attach(file: PickedFile, label?: string): Promise<StoredFile>;
  /** An id for a new record. */
  newId(): string;
}

export interface Queue {
  state: StoreApi<QueueState>;
  in(orgId: string): QueueWriter;
  retry(id: string): void;
  /** Also discards what depends on the entry, and cancels it if it is on its way. */
  discard(id: string): void;
  /** Tries now, without waiting out the backoff. */
  wake(): void;
  stop(): void;
}

/** Opens one person's queue and starts sending. It runs in plain Node too. */
export function openQueue(options: QueueOptions): Queue {
  const { device, home } = options;
  const place = `${home}/queue`;
  const store = createEntryStore(device.store, place);
  const senders = [createSender('writes', store, options), createSender('uploads', store, options)];
  const wake = (): void => senders.forEach((sender) => sender.wake());

  const stopFollowing = store.followOtherTabs();
  const stopWatching = store.state.subscribe(({ entries }, before) => {
    if (entries === before.entries) return;
    const unchanged = new Set(before.entries);
    for (const entry of entries) {
      if (entry.state !== 'pending' && !unchanged.has(entry)) options.onAnswer?.(entry);
    }
    senders.forEach((sender) => sender.nudge());
  });

  function writerIn(orgId: string): QueueWriter {
    function add<Input>(
      { kind, describe }: QueuedWrite<Input>,
      input: Input,
      file?: QueueEntry['file'],
    ): QueueEntry<Input> {
      const write = describe(input);
      const entries = store.reload();
      const entry: QueueEntry<Input> = {
        ...write,
        id: device.newId(),
        kind,
        input,
        orgId,
        // Later than all before it, even if the clock was set back.
        queuedAt: Math.max(Date.now(), (entries.at(-1)?.queuedAt ?? 0) + 1),
        after: neededBy(write, entries),
        file,
        state: 'pending',
      };
      try {
        store.put(entry);
      } catch {
        throw new ApiError(DEVICE_FULL);
      }
      return entry;
    }

    const upload: QueueWriter['upload'] = async (write, input, picked) => {
      const { fileName, mimeType, sizeBytes } = picked;
      const file = { fileKey: device.newId(), fileName, mimeType, sizeBytes };
      const path = `${place}/${file.fileKey}`;
      try {
        await device.files.keep(picked, path);
        add(write, input, { ...file, path });
      } catch {
        await device.files.remove(path);
        throw new ApiError(DEVICE_FULL);
      }
      return file;
    };

    return {
      add: (write, input) => add(write, input),
      upload,
      attach: (file, label = `Upload ${file.fileName}`) => upload(attachment, { label }, file),
      newId: () => device.newId(),
    };
  }

  wake();
  return {
    state: store.state,
    in: writerIn,
    wake,
    retry(id) {
      const entry = store.reload().find((stored) => stored.id === id);
      if (entry?.state === 'refused') store.put({ ...entry, state: 'pending', reason: undefined });
      wake();
    },
    discard(id) {
      // Dependants go first, or they would be free to leave for a moment.
      for (const entry of discardedWith(id, store.reload())) {
        store.remove(entry.id);
        if (entry.file) void device.files.remove(entry.file.path);
      }
    },
    stop() {
      stopFollowing();
      stopWatching();
      senders.forEach((sender) => sender.stop());
    },
  };
}
