import { pressControl, typeText } from '@testSupport/userActions'

export async function saveSeerFish(weightText = '12.5') {
  await pressControl('Seer fish')
  await typeText('Weight', weightText)
  await pressControl('Save catch')
}

export function listCatches(app) {
  return app.getSession().syncEngine.listRecords('catches')
}
