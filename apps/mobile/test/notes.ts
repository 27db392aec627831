// A minimal resource for tests of the data layer, which must not depend on a feature.
import { defineQueuedWrite } from '../src/shared/offline/queue/entry';
import { openQueue } from '../src/shared/offline/queue/queue';
import { createSession } from '../src/shared/session/session';
import type { MemoryDevice } from './device/memory-device';
import { ORG_ID, generateId } from './factories';
import { MemoryServer } from './server/memory-server';
import { paginateRows, requireRow } from './server/responses';

export interface Note {
  id: string;
  text: string;
  parentId?: string;
  fileKey?: string;
}

export function buildNote(text: string, overrides: Partial<Note> = {}): Note {
  return { id: generateId(), text, ...overrides };
}

export const addNoteWrite = defineQueuedWrite<Note>('note.add', (note) => ({
  label: 'Add note',
  preview: note.text,
  method: 'post',
  route: '/notes',
  body: note,
  invalidates: ['comment'],
}));

export class NoteServer extends MemoryServer {
  notes: Note[] = [];

  constructor() {
    super();
    this.addRoute('GET /notes', ({ query }) => paginateRows(this.notes, query));
    this.addRoute('GET /notes/:id', ({ params }) =>
      requireRow(this.notes.find(({ id }) => id === params.id)),
    );
    this.addRoute<Note>('POST /notes', ({ body }) => void this.notes.push(body));
  }

  getNoteTexts() {
    return this.notes.map(({ text }) => text);
  }
}

/** Opens the queue of the session stored on `device`, with no UI. */
export async function openStoredQueue(device: MemoryDevice) {
  const session = createSession(device);
  await session.restore();
  const { userDirectory } = session.state.getState();
  const queue = openQueue({ device, userDirectory, api: session.getApi() });
  const writer = queue.createWriter(ORG_ID);
  return {
    ...queue,
    ...writer,
    getEntries: () => queue.state.getState().entries,
    addNote: (text: string, overrides?: Partial<Note>) =>
      writer.enqueue(addNoteWrite, buildNote(text, overrides)),
  };
}
