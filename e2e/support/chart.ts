import { expect } from '@playwright/test'

function getVisibleCharts({ page }) {
  return page.locator('.maplibregl-map').filter({ visible: true })
}

export async function waitForCharts(phone) {
  await expect
    .poll(() => getVisibleCharts(phone).evaluateAll(charts => charts.every(({ map }) => map.loaded())))
    .toBe(true)
}

/** Returns the properties of the features that the topmost chart has drawn in the layer `layerId`. */
export async function listDrawnFeatures(phone, layerId) {
  await expect(getVisibleCharts(phone).last()).toBeVisible()
  await waitForCharts(phone)

  return getVisibleCharts(phone)
    .last()
    .evaluate(({ map }, id) => map.queryRenderedFeatures({ layers: [id] }).map(feature => feature.properties), layerId)
}

export async function pressChart(phone, { lat, lon }) {
  const chart = getVisibleCharts(phone).last()
  const { x, y } = await chart.evaluate(({ map }, coordinate) => map.project(coordinate), [lon, lat])
  await chart.click({ position: { x, y } })
}
