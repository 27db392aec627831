import type { StoredFile } from '@toeboard/contracts';
import type { StoreApi } from 'zustand/vanilla';
import { ApiError } from '../../api/api-error';
import type { DeviceFiles, PickedFile } from '../../device/files';
import type { KeyValueStore } from '../../device/storage';
import { findDependencyIds, findEntriesToDiscard, findRejections } from './dependencies';
import { attachmentWrite, type QueuedWrite, type QueueEntry } from './entry';
import { createEntryStore, type EntryStore, type QueueState } from './entry-store';
import { createSender, type SenderOptions } from './sender';

export function createDeviceFullError(): ApiError {
  return new ApiError({
    statusCode: 507,
    code: 'device_full',
    message: "This couldn't be saved on the device. Free some space and try again.",
  });
}

interface QueueOptions extends SenderOptions {
  device: SenderOptions['device'] & {
    store: KeyValueStore;
    files: Pick<DeviceFiles, 'save'>;
    newId(): string;
  };
  /** Called when an entry is acknowledged or rejected, in this tab or another. */
  onSettled?(entry: QueueEntry): void;
}

/** Enqueues writes for one organization. Each method throws an ApiError if storage is full. */
export interface QueueWriter {
  enqueue<Input>(write: QueuedWrite<Input>, input: Input): QueueEntry<Input>;
  /** Posts `file` to the write's route as multipart. */
  enqueueUpload<Input>(
    write: QueuedWrite<Input>,
    input: Input,
    file: PickedFile,
  ): Promise<StoredFile>;
  /** Posts `file` to `/files`. A later write that contains its `fileKey` waits for the upload. */
  enqueueAttachment(file: PickedFile, label?: string): Promise<StoredFile>;
  /** Generates the id of a new record. */
  newId(): string;
}

export interface Queue {
  state: StoreApi<QueueState>;
  createWriter(orgId: string): QueueWriter;
  /** Resends entry `id` and any rejected entries that it depends on. */
  retry(id: string): void;
  /** Removes entry `id`. If it is unsent, also aborts its request and removes its dependants. */
  discard(id: string): void;
  /** Sends pending entries now, without waiting for the backoff. */
  flush(): void;
  stop(): void;
}

function createQueueWriter(
  device: QueueOptions['device'],
  store: EntryStore,
  queueDirectory: string,
  orgId: string,
): QueueWriter {
  function addEntry<Input>(
    { kind, buildRequest }: QueuedWrite<Input>,
    input: Input,
    file?: QueueEntry['file'],
  ): QueueEntry<Input> {
    const request = buildRequest(input);
    const { entries } = store.state.getState();
    const entry: QueueEntry<Input> = {
      ...request,
      id: device.newId(),
      kind,
      input,
      orgId,
      // Sorts last even if the clock was set back.
      queuedAt: Math.max(Date.now(), (entries.at(-1)?.queuedAt ?? 0) + 1),
      dependsOn: findDependencyIds(request, entries),
      file,
      state: 'pending',
    };
    try {
      store.save(entry);
    } catch {
      throw createDeviceFullError();
    }
    return entry;
  }

  const enqueueUpload: QueueWriter['enqueueUpload'] = async (write, input, pickedFile) => {
    const { fileName, mimeType, sizeBytes } = pickedFile;
    const file = { fileKey: device.newId(), fileName, mimeType, sizeBytes };
    const path = `${queueDirectory}/${file.fileKey}`;
    try {
      await device.files.save(pickedFile, path);
      addEntry(write, input, { ...file, path });
    } catch {
      await device.files.remove(path);
      throw createDeviceFullError();
    }
    return file;
  };

  return {
    enqueue: (write, input) => addEntry(write, input),
    enqueueUpload,
    enqueueAttachment: (file, label = `Upload ${file.fileName}`) =>
      enqueueUpload(attachmentWrite, { label }, file),
    newId: () => device.newId(),
  };
}

/** Opens one user's queue and starts sending. It imports no React Native, so it runs in Node too. */
export function openQueue(options: QueueOptions): Queue {
  const { device, userDirectory } = options;
  const queueDirectory = `${userDirectory}/queue`;
  const store = createEntryStore(device.store, queueDirectory);
  const senders = [createSender('writes', store, options), createSender('uploads', store, options)];
  const flush = (): void => senders.forEach((sender) => sender.flush());

  const unsubscribeFromTabs = store.subscribeToOtherTabs();
  const unsubscribeFromState = store.state.subscribe(({ entries }, previous) => {
    if (entries === previous.entries) return;
    const previousEntries = new Set(previous.entries);
    for (const entry of entries) {
      if (entry.state !== 'pending' && !previousEntries.has(entry)) options.onSettled?.(entry);
    }
    senders.forEach((sender) => sender.handleEntriesChange());
  });

  flush();
  return {
    state: store.state,
    createWriter: (orgId) => createQueueWriter(device, store, queueDirectory, orgId),
    flush,
    retry(id) {
      for (const entry of findRejections(id, store.reloadAll())) {
        store.save({ ...entry, state: 'pending', reason: undefined });
      }
      flush();
    },
    discard(id) {
      // Dependants are removed first, or they would be sendable for a moment.
      for (const entry of findEntriesToDiscard(id, store.reloadAll())) {
        store.remove(entry.id);
        if (entry.file) void device.files.remove(entry.file.path);
      }
      flush();
    },
    stop() {
      unsubscribeFromTabs();
      unsubscribeFromState();
      senders.forEach((sender) => sender.stop());
    },
  };
}
