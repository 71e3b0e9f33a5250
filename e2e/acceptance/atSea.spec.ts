import { createActiveTrip, PALK_BAY_ROUTE, RAMESWARAM, RAMESWARAM_ACCOUNT } from '../support/atSea'
import { expect, test } from '../support/fixtures'

const CAUTION_TITLE = 'Near the Sri Lanka boundary'
const ALARM_TITLE = 'Danger! The Sri Lanka boundary is very close'
const BEYOND_TITLE = 'You have crossed the Sri Lanka boundary'

function installAnnouncementRecorder() {
  const announcements = { spokenTexts: [], vibrationCount: 0 }
  window.announcements = announcements
  // The built-in class accepts only the browser's own voices.
  window.SpeechSynthesisUtterance = class {}
  speechSynthesis.getVoices = () => [{ voiceURI: 'english', name: 'English', lang: 'en-IN' }]
  speechSynthesis.speak = utterance => announcements.spokenTexts.push(utterance.text)
  navigator.vibrate = pattern => {
    // Excludes cancellations and the short haptic of a saved catch.
    if ([pattern].flat().some(durationMs => durationMs >= 500)) announcements.vibrationCount += 1
  }
}

/** Moves along the latitude of Rameswaram, where the 1974 line is at 79° 31.42′ E. */
async function moveThrough(phone, longitudeMinutes) {
  for (const minutes of longitudeMinutes) {
    await phone.setPosition({ lat: RAMESWARAM.lat, lon: 79 + minutes / 60 })
    await expect(phone.getText(`09° 16.920′ N 079° ${minutes.toFixed(3)}′ E`)).toBeVisible()
  }
}

test('an offline trip across the 1974 line announces each level once, and its catch syncs afterwards', async ({
  phone,
  backend
}) => {
  const tripId = await createActiveTrip(backend, RAMESWARAM_ACCOUNT, PALK_BAY_ROUTE)
  const client = await backend.createApiClient(RAMESWARAM_ACCOUNT)
  const listServerCatches = async () => (await client.get('/catches')).data.records
  await phone.page.addInitScript(installAnnouncementRecorder)
  await phone.setPosition(RAMESWARAM)
  await phone.signIn(RAMESWARAM_ACCOUNT)
  await phone.restart(`/active-trip/${tripId}`)
  await expect(phone.getText('To point 2')).toBeVisible()
  await phone.setOnline(false)

  // Each threshold is passed three times, as by a jittering position.
  await moveThrough(phone, [24, 26, 25.7, 26])
  await expect(phone.getText(CAUTION_TITLE)).toBeVisible()

  await phone.pressControl('Log catch')
  await phone.pressControl('Seer fish')
  await phone.typeText('Weight', '12.5')
  await phone.pressControl('Save catch')
  await expect(phone.getText('12.5 kg')).toBeVisible()

  await moveThrough(phone, [30.4, 30.25, 30.4])
  await expect(phone.getText(ALARM_TITLE)).toBeVisible()

  await moveThrough(phone, [31.46, 31.38, 31.46, 32])
  await expect(phone.getText(BEYOND_TITLE)).toBeVisible()
  await expect
    .poll(() => phone.page.evaluate(() => window.announcements))
    .toEqual({
      spokenTexts: [
        `${CAUTION_TITLE}. The line is 9.8 kilometres away. Go west to move away.`,
        `${ALARM_TITLE}. The line is 1.8 kilometres away. Turn away now. Go west.`,
        `${BEYOND_TITLE}. Turn back now. Go west.`
      ],
      vibrationCount: 3
    })
  expect(await listServerCatches()).toEqual([])

  await phone.setOnline(true)
  await expect.poll(listServerCatches).toMatchObject([{ tripId, species: 'Seer fish', weightKg: 12.5, lat: 9.282 }])
})
