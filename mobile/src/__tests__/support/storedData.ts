import { createMemoryStorageOpener } from '../../../../dev/standIns/memoryStorage'
import { renderApp } from './renderApp'
// Phones hold data in this format. Never edit the file: a new format gets a file of its own beside it.
import storedData from './storedDataVersion1.json'

export const STORED_ENTRIES = Object.entries(storedData).flatMap(([instanceId, values]) =>
  Object.entries(values).map(([key, value]) => ({ instanceId, key, text: JSON.stringify(value) }))
)

export const STORED_IDS = {
  trip: '33333333-3333-4333-8333-333333333333',
  vessel: '44444444-4444-4444-8444-444444444444',
  catch: '55555555-5555-4555-8555-555555555555',
  advisory: '66666666-6666-4666-8666-666666666666'
}

/** Starts the app offline, on a phone whose storage holds exactly `entries`. */
export function renderStoredApp(url, entries = STORED_ENTRIES) {
  const openStorage = createMemoryStorageOpener()
  for (const { instanceId, key, text } of entries) openStorage(instanceId).set(key, text)

  return renderApp(url, { isSignedIn: false, isOnline: false, dependencies: { openStorage } })
}
