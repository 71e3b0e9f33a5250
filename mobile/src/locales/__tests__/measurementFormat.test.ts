import { createI18n } from '../i18n'
import { createMeasurementFormat } from '../measurementFormat'

const format = createMeasurementFormat(createI18n().t, 'km')

describe('createMeasurementFormat', () => {
  it('joins a value and its unit with a no-break space', () => {
    expect(format.formatDistance(34.7).text).toBe('34.7\u00A0km')
  })

  it('keeps a Telugu unit together at its slash', () => {
    expect(createMeasurementFormat(createI18n('te').t, 'km').formatSpeed(5).unit).toContain('/\u2060')
  })

  it('shows a missing value as a dash without a unit', () => {
    expect(format.formatSpeed(null).text).toBe('–')
  })
})
