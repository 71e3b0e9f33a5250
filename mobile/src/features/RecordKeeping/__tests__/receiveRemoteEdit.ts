import { toIsoString } from '@chakara/domain/time/ist'
import { act } from '@testing-library/react-native'
import { buildSyncResponse } from '@testSupport/fakeApi'
import { flushUpdates } from '@testSupport/userActions'

/** Pulls a version of a stored record from another phone. `overrides` is `null` for a deletion. */
export async function receiveRemoteEdit(app, collection, id, overrides) {
  const { syncEngine } = app.getSession()
  const record = overrides && { ...syncEngine.getRecord(collection, id), ...overrides }
  const changes = [{ collection, id, updatedAt: toIsoString(Date.now() + 1), record }]
  app.api.handlers['POST /sync'] = ({ body }) => buildSyncResponse(body, { changes: changes.splice(0) })
  await act(() => syncEngine.requestSync())
  await flushUpdates()
}
