import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

/** The operating system stores this name across app updates. */
const TASK_NAME = 'background-refresh'

/** The shortest interval that Android's WorkManager allows. The library's default is 12 hours. */
const MINIMUM_INTERVAL_MINUTES = 15

/** Call it while the entry module loads: the operating system runs the task without mounting the app. */
export function registerBackgroundTask(runTask: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    await runTask()

    return BackgroundTaskResult.Success
  })

  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
}
