import type { TestEnvironment } from '@toeboard/api/testing';
import { deepStrictEqual, equal } from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { ExpectedState } from './workload';

type Storage = Pick<TestEnvironment, 'runQuery' | 'listFilePaths'>;

/** Selects each ordered list of `ExpectedState` for user `$1`, in the order of commit. */
const ORDERED_QUERIES = {
  messages: `SELECT id, body, attachment_key AS "attachmentKey" FROM messages
    WHERE author_id = $1 ORDER BY position`,
  comments: 'SELECT id, body FROM comments WHERE author_id = $1 ORDER BY sequence',
  tasks: `SELECT id, title,
      array(SELECT file_key::text FROM task_photos WHERE task_id = tasks.id) AS "photoKeys"
    FROM tasks WHERE created_by = $1 ORDER BY created_at`,
  auditEntries: `SELECT action, resource_id AS "resourceId" FROM audit_entries
    WHERE actor_id = $1 AND resource IN ('task', 'comment') ORDER BY id`,
  versions: `SELECT file_key AS "fileKey" FROM document_versions JOIN files USING (file_key)
    WHERE uploaded_by = $1 ORDER BY version`,
} satisfies Partial<Record<keyof ExpectedState, string>>;

function assertSameRows(actual: object[], expected: object[]): void {
  const serializeRows = (rows: object[]): string[] => rows.map((row) => JSON.stringify(row)).sort();
  deepStrictEqual(serializeRows(actual), serializeRows(expected));
}

/** Asserts that each write and notification exists exactly once, and writes in their sender's order. */
export async function assertWritesStored(
  { runQuery }: Storage,
  portalId: string,
  states: readonly ExpectedState[],
): Promise<void> {
  for (const { userId, files, notifications: _, ...expectedLists } of states) {
    const actualLists: Record<string, unknown[]> = {};
    for (const [name, query] of Object.entries(ORDERED_QUERIES)) {
      actualLists[name] = await runQuery(query, [userId]);
    }
    deepStrictEqual(actualLists, expectedLists);
    assertSameRows(
      await runQuery('SELECT file_key AS "fileKey", sha256 FROM files WHERE uploaded_by = $1', [
        userId,
      ]),
      files,
    );
  }

  const notifications = await runQuery(
    `SELECT user_id AS "userId", coalesce(focus ->> 'commentId', target_id::text) AS "sourceId"
     FROM notifications WHERE portal_id = $1 AND target_type IN ('task', 'message')`,
    [portalId],
  );
  assertSameRows(
    notifications,
    states.flatMap((state) => state.notifications),
  );
}

/** Asserts that each `files` row has its exact content, and that any other file is due for deletion. */
export async function assertFilesIntact({ runQuery, listFilePaths }: Storage): Promise<void> {
  const storedPaths = (await listFilePaths()).filter(
    (filePath) => path.basename(path.dirname(filePath)) !== 'tmp',
  );
  const pathsByKey = new Map(storedPaths.map((filePath) => [path.basename(filePath), filePath]));

  for (const { key, sha256 } of await runQuery('SELECT storage_key AS key, sha256 FROM files')) {
    const filePath = pathsByKey.get(key);
    const actualHash = filePath && hash('sha256', await readFile(filePath));
    equal(actualHash, sha256, `Content of storage key ${key} is missing or corrupt`);
    pathsByKey.delete(key);
  }
  for (const { key } of await runQuery('SELECT storage_key AS key FROM pending_contents')) {
    pathsByKey.delete(key);
  }
  equal(pathsByKey.size, 0, `Stored files have no row: ${[...pathsByKey.values()].join(', ')}`);
}
