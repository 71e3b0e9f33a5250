import type { StoredValue } from '@infrastructure/storage/storedValue'
import { createStore, type StoreApi } from 'zustand'

/** Returns a store that starts from `storedValue` and writes every change to it. */
export function createPersistedStore<State>(storedValue: StoredValue<State>, defaultState: State): StoreApi<State> {
  const store = createStore<State>(() => storedValue.read() ?? defaultState)
  store.subscribe(state => storedValue.write(state))

  return store
}
