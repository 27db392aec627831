import { buildJpeg } from '@toeboard/api/testing';
import { LIMITS, type MentionedUser, type StoredFile, type Task } from '@toeboard/contracts';
import { hash, randomUUID } from 'node:crypto';
import {
  addCommentWrite,
  createTaskWrite,
  deleteMessageWrite,
  sendMessageWrite,
  updateTaskWrite,
  uploadVersionWrite,
  type PickedFile,
  type Scope,
} from './app-modules';
import type { Random } from './random';
import type { SimulatedDevice } from './simulated-device';

const MAX_FILE_BYTES = 100_000;
const CHANNEL_NAME = 'lifts';

/** What the server must hold once a user's queue is empty. The arrays are in the order of sending. */
export interface ExpectedState {
  userId: string;
  /** `body` is empty for a deleted message. */
  messages: { id: string; body: string; attachmentKey: string | null }[];
  comments: { id: string; body: string }[];
  tasks: { id: string; title: string; photoKeys: string[] }[];
  auditEntries: { action: 'create' | 'update'; resourceId: string }[];
  versions: { fileKey: string }[];
  files: { fileKey: string; sha256: string }[];
  /** `sourceId` is the message, task or comment that caused the notification. */
  notifications: { userId: string; sourceId: string }[];
}

/** Enqueues the app's own writes on one device, and records their expected effects. */
export class Workload {
  readonly expected: ExpectedState;
  /** These stay valid however long they wait in the queue, unlike the deletion of a message. */
  private readonly nonExpiringOperations = [
    () => this.sendPlainMessage(),
    () => this.sendMention(),
    () => this.sendAttachment(),
    () => this.createTask(),
    () => this.renameTask(),
    () => this.addComment(),
    () => this.uploadVersion(),
  ];
  private deletableMessage?: ExpectedState['messages'][number];

  constructor(
    private readonly device: SimulatedDevice,
    userId: string,
    private readonly random: Random,
  ) {
    this.expected = {
      userId,
      messages: [],
      comments: [],
      tasks: [],
      auditEntries: [],
      versions: [],
      files: [],
      notifications: [],
    };
  }

  /** The number of queue entries so far. */
  get writeCount(): number {
    const { messages, auditEntries, files } = this.expected;
    const deletionCount = messages.filter(({ body }) => body === '').length;
    return messages.length + deletionCount + auditEntries.length + files.length;
  }

  /** Enqueues random operations until `writeCount` reaches `targetCount`. */
  async enqueueRandomWrites(targetCount: number): Promise<void> {
    const operations = [...this.nonExpiringOperations, () => this.deleteMessage()];
    while (this.writeCount < targetCount) await this.random.pickItem(operations)();
  }

  async enqueueEachNonExpiringWrite(): Promise<void> {
    for (const operation of this.nonExpiringOperations) await operation();
  }

  private get writer(): Scope['offline']['writer'] {
    return this.device.scope.offline.writer;
  }

  private pickOtherPerson(): MentionedUser {
    const { people } = this.device.scenario;
    return this.random.pickItem(people.filter(({ userId }) => userId !== this.expected.userId));
  }

  private buildTextContent(): Buffer {
    return Buffer.alloc(this.random.pickInteger(100, MAX_FILE_BYTES), `${randomUUID()}\n`);
  }

  private async enqueueFile(
    fileName: string,
    content: Buffer,
    enqueue = (file: PickedFile): Promise<StoredFile> => this.writer.enqueueAttachment(file),
  ): Promise<StoredFile> {
    const uri = `data:;base64,${content.toString('base64')}`;
    const mimeType = 'application/octet-stream';
    const file = await enqueue({ uri, fileName, mimeType, sizeBytes: content.length });
    this.expected.files.push({ fileKey: file.fileKey, sha256: hash('sha256', content) });
    return file;
  }

  private sendMessage(
    body: string,
    mentionedUsers: MentionedUser[],
    attachment: StoredFile | null,
  ): string {
    const id = randomUUID();
    const channel = { channelId: this.device.scenario.channelId, channelName: CHANNEL_NAME };
    this.writer.enqueue(sendMessageWrite, {
      ...channel,
      id,
      parentId: null,
      body,
      mentionedUsers,
      attachment,
    });
    this.expected.messages.push({ id, body, attachmentKey: attachment?.fileKey ?? null });
    return id;
  }

  /** A long body exceeds the NOTIFY size limit, and so takes the relay's other path. */
  private sendPlainMessage(): void {
    this.sendMessage('安'.repeat(this.random.pickItem([5, 50, LIMITS.messageLength])), [], null);
    this.deletableMessage = this.expected.messages.at(-1);
  }

  private sendMention(): void {
    const person = this.pickOtherPerson();
    const sourceId = this.sendMessage(`@${person.displayName} please check`, [person], null);
    this.expected.notifications.push({ userId: person.userId, sourceId });
  }

  private async sendAttachment(): Promise<void> {
    this.sendMessage(
      'Log attached',
      [],
      await this.enqueueFile('log.txt', this.buildTextContent()),
    );
  }

  private deleteMessage(): void {
    const message = this.deletableMessage;
    if (!message) return;
    this.writer.enqueue(deleteMessageWrite, { id: message.id, channelName: CHANNEL_NAME });
    message.body = '';
    this.deletableMessage = undefined;
  }

  private async createTask(): Promise<void> {
    const { userId: assigneeUserId } = this.pickOtherPerson();
    const photo = await this.enqueueFile('photo.jpg', await buildJpeg());
    const task: Task = {
      ...this.device.scenario.task,
      id: randomUUID(),
      title: `Task ${this.writeCount}`,
      assigneeUserId,
      photos: [{ ...photo, addedBy: this.expected.userId }],
    };
    this.writer.enqueue(createTaskWrite, task);
    this.expected.tasks.push({ id: task.id, title: task.title, photoKeys: [photo.fileKey] });
    this.expected.auditEntries.push({ action: 'create', resourceId: task.id });
    this.expected.notifications.push({ userId: assigneeUserId, sourceId: task.id });
  }

  private renameTask(): void {
    const task = this.expected.tasks.at(-1);
    if (!task) return;
    task.title = `Renamed ${this.writeCount}`;
    this.writer.enqueue(updateTaskWrite, {
      task: { ...this.device.scenario.task, id: task.id },
      patch: { title: task.title },
    });
    this.expected.auditEntries.push({ action: 'update', resourceId: task.id });
  }

  private addComment(): void {
    const { task } = this.device.scenario;
    const person = this.pickOtherPerson();
    const comment = {
      id: randomUUID(),
      body: `@${person.displayName} see item ${this.writeCount}`,
    };
    this.writer.enqueue(addCommentWrite, {
      ...comment,
      mentionedUsers: [person],
      target: { type: 'task', id: task.id, portalId: task.portalId, title: task.title },
    });
    this.expected.comments.push(comment);
    this.expected.auditEntries.push({ action: 'create', resourceId: comment.id });
    this.expected.notifications.push({ userId: person.userId, sourceId: comment.id });
  }

  private async uploadVersion(): Promise<void> {
    const { documentId: id, portalId } = this.device.scenario;
    const { fileKey } = await this.enqueueFile('plan.txt', this.buildTextContent(), (file) =>
      this.writer.enqueueUpload(uploadVersionWrite, { id, portalId, title: 'Plan' }, file),
    );
    this.expected.versions.push({ fileKey });
  }
}
