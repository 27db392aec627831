// The procedure of docs/operations.md, with `cp` in place of rsync.
import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);

interface DataLocation {
  DATABASE_URL: string;
  FILES_DIR: string;
}

/** Adds files to `targetDirectory`, and deletes none from it. */
function copyFiles(sourceDirectory: string, targetDirectory: string): Promise<void> {
  const filter = (sourcePath: string): boolean => sourcePath !== path.join(sourceDirectory, 'tmp');
  return cp(sourceDirectory, targetDirectory, { recursive: true, filter });
}

export async function createBackup(
  { DATABASE_URL, FILES_DIR }: DataLocation,
  backupDirectory: string,
): Promise<void> {
  const dumpPath = path.join(backupDirectory, 'database.dump');
  await copyFiles(FILES_DIR, path.join(backupDirectory, 'files'));
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, DATABASE_URL]);
  await copyFiles(FILES_DIR, path.join(backupDirectory, 'files'));
}

/** The database must be empty. */
export async function restoreBackup(
  { DATABASE_URL, FILES_DIR }: DataLocation,
  backupDirectory: string,
): Promise<void> {
  await runProgram('pg_restore', [
    '--single-transaction',
    '--no-owner',
    '--no-privileges',
    `--dbname=${DATABASE_URL}`,
    path.join(backupDirectory, 'database.dump'),
  ]);
  await copyFiles(path.join(backupDirectory, 'files'), FILES_DIR);
}
