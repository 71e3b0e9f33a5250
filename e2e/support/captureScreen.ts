import { fileURLToPath } from 'node:url'

import { waitForCharts } from './chart'
import { runWithFontScale } from './fontScale'
import { DEFAULT_VIEWPORT } from './phone'

const SMALL_VIEWPORT = { width: 320, height: 640 }
export const MEDIUM_VIEWPORT = { width: 360, height: 780 }

const ALL_VARIANTS = [
  { theme: 'day', viewport: DEFAULT_VIEWPORT },
  { theme: 'night', viewport: DEFAULT_VIEWPORT },
  { theme: 'night', viewport: SMALL_VIEWPORT },
  { theme: 'day', viewport: SMALL_VIEWPORT },
  { language: 'ta', viewport: SMALL_VIEWPORT },
  { fontScale: 2, viewport: MEDIUM_VIEWPORT }
]

const ANIMATION_DURATION_MS = 400
const LAYOUT_DURATION_MS = 100

/** "night-390", "ta-320" or "large-360" */
function getVariantName({ theme, language, fontScale, viewport }) {
  return `${fontScale ? 'large' : (language ?? theme)}-${viewport.width}`
}

/** `SCREENSHOT_VARIANTS=day-390,ta-320` limits a run to those variants. */
function isVariantSelected(variant) {
  return process.env.SCREENSHOT_VARIANTS?.split(',').includes(getVariantName(variant)) ?? true
}

async function applyVariant(page, { theme = 'day', language = 'en', fontScale = 1, viewport }) {
  await page.setViewportSize(viewport)
  await page.evaluate(preferences => window.preferencesStore.setState(preferences), { theme, language })
  await page.evaluate(scale => window.setFontScale(scale), fontScale)
  await page.waitForTimeout(ANIMATION_DURATION_MS)
  await page.evaluate(() => document.fonts.ready)
}

/** Writes screenshots/NAME.VARIANT.png for each of `variants`, and then restores the default variant. */
export async function captureScreen(phone, name, variants = ALL_VARIANTS) {
  const { page } = phone
  for (const variant of variants.filter(isVariantSelected)) {
    const fileUrl = new URL(`../../screenshots/${name}.${getVariantName(variant)}.png`, import.meta.url)
    await applyVariant(page, variant)
    await runWithFontScale(page, variant.fontScale ?? 1, async () => {
      await page.waitForTimeout(variant.fontScale ? 2 * ANIMATION_DURATION_MS : LAYOUT_DURATION_MS)
      await waitForCharts(phone)
      await page.screenshot({ path: fileURLToPath(fileUrl) })
    })
  }
  await applyVariant(page, ALL_VARIANTS[0])
}
