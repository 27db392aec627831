import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { promisify } from 'node:util';
import treeKill from 'tree-kill';
import { ROOT_DIRECTORY } from './config';

interface ProcessOptions {
  environment?: Record<string, string>;
  stdio?: StdioOptions;
}

const runningProcesses = new Set<ChildProcess>();

/** Runs a shell command in the repository root. */
export function startProcess(
  command: string,
  { environment, stdio = 'inherit' }: ProcessOptions = {},
): ChildProcess {
  const env = { ...process.env, ...environment };
  const child = spawn(command, { cwd: ROOT_DIRECTORY, env, stdio, shell: true });
  runningProcesses.add(child);
  return child.once('exit', () => runningProcesses.delete(child));
}

/** Sends SIGTERM to `child` and its descendants, unless it has exited. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid && runningProcesses.has(child)) await promisify<number>(treeKill)(child.pid);
}

/** Stops every child process, then this one. */
export async function exitWithChildren(exitCode: number): Promise<never> {
  await Promise.allSettled([...runningProcesses].map(stopProcess));
  process.exit(exitCode);
}
