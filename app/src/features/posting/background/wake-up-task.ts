import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'finish-posts';
/** The shortest that Android allows. iOS picks its own moment. */
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for this alone, with no screen. */
export function defineWakeUp(work: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    await work();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

/** Has the system start the app now and then, for as long as a post is unfinished. */
export function wantWakeUps(wanted: boolean): void {
  const change = wanted
    ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME);
  // Where background work is restricted, the post goes on when the app is next opened.
  change.catch(() => undefined);
}
