import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** Android's lower bound. Both systems treat it as a minimum, and may run the task much later. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Runs `work` periodically while the app is not in the foreground. Call it at the entry point's
 * module scope: the system loads the bundle for a task without mounting any component.
 */
export function registerBackgroundTask(taskName: string, work: () => Promise<void>): Promise<void> {
  defineTask(taskName, async () => {
    try {
      await work();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(taskName, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
