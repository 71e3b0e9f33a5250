import { buildCatch, buildId, buildVessel } from '@chakara/domain/records/__tests__/builders'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, pressControl, typeText } from '@testSupport/userActions'

import { receiveRemoteEdit } from './receiveRemoteEdit'

const id = buildId(1)

describe.each([
  {
    name: 'catch',
    collection: 'catches',
    input: buildCatch({ id }),
    label: 'Weight',
    field: 'weightKg',
    remoteFields: { notes: 'Net torn', lat: 10.5, lon: 75.5 }
  },
  {
    name: 'vessel',
    collection: 'vessels',
    input: buildVessel({ id }),
    label: 'Length',
    field: 'lengthM',
    remoteFields: { name: 'St. Antony' }
  }
])('the $name editor', ({ name, collection, input, label, field, remoteFields }) => {
  const openEditor = () => renderApp(`/${name}/${id}`, { records: { [collection]: [input] } })
  const getRecord = app => app.getSession().syncEngine.getRecord(collection, id)

  it('merges an edit from another phone with the typed field', async () => {
    const app = await openEditor()
    await typeText(label, '14')

    await receiveRemoteEdit(app, collection, id, { ...remoteFields, [field]: 9 })
    await pressControl(`Save ${name}`)

    expect(getRecord(app)).toMatchObject({ ...remoteFields, [field]: 14 })
  })

  it('keeps updatedAt when an unchanged form is saved', async () => {
    const app = await openEditor()
    const { updatedAt } = getRecord(app)
    await advanceTime(5000)

    await pressControl(`Save ${name}`)

    expect(getRecord(app).updatedAt).toBe(updatedAt)
  })
})
