import { registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import { registerBackgroundTask } from '../backgroundTask'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success' },
  registerTaskAsync: jest.fn()
}))

describe('registerBackgroundTask', () => {
  it('asks for a run every 15 minutes', async () => {
    await registerBackgroundTask(async () => {})

    expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 })
  })

  it('reports success after the work has finished', async () => {
    const events = []
    void registerBackgroundTask(() => new Promise(resolve => setTimeout(resolve)).then(() => events.push('finished')))
    const [, executeTask] = defineTask.mock.lastCall

    events.push(await executeTask())

    expect(events).toEqual(['finished', 'success'])
  })
})
