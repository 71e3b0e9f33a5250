import { fitCamera, getKmPerDp } from '../camera'

const VIEWPORT = { width: 390, height: 700, topInset: 0, bottomInset: 0 }

describe('fitCamera', () => {
  it('fits 109.5 km into the 318 dp between the paddings', () => {
    const camera = fitCamera(
      [
        { lat: 10, lon: 75 },
        { lat: 10, lon: 76 }
      ],
      VIEWPORT
    )

    expect(getKmPerDp(camera) * 318).toBeCloseTo(109.5, 1)
  })

  it('limits the zoom for a single position', () => {
    expect(fitCamera([{ lat: 10, lon: 76 }], VIEWPORT)).toEqual({ centre: { lat: 10, lon: 76 }, zoom: 9 })
  })

  it('moves the centre south, so that the position is above bottomInset', () => {
    expect(fitCamera([{ lat: 10, lon: 76 }], { ...VIEWPORT, bottomInset: 200 }).centre.lat).toBeCloseTo(9.865, 3)
  })

  it('clamps the centre to the chart area', () => {
    expect(fitCamera([{ lat: 51.5, lon: 0 }], VIEWPORT).centre).toEqual({ lat: 26, lon: 64 })
  })
})
