import { fileURLToPath } from 'node:url'

import { waitForCharts } from './chart'
import { DEFAULT_VIEWPORT } from './phone'

const SMALL_VIEWPORT = { width: 320, height: 640 }

// The last variant restores the defaults.
const VARIANTS = [
  { theme: 'day', viewport: SMALL_VIEWPORT },
  { theme: 'night', viewport: SMALL_VIEWPORT },
  { theme: 'night', viewport: DEFAULT_VIEWPORT },
  { theme: 'day', viewport: DEFAULT_VIEWPORT }
]

const ANIMATION_DURATION_MS = 400

/** Writes screenshots/NAME.THEME-WIDTH.png for each of `variants`. */
export async function captureScreen(phone, name, variants = VARIANTS) {
  const { page } = phone
  for (const { theme, viewport } of variants) {
    await page.setViewportSize(viewport)
    await page.emulateMedia({ colorScheme: theme === 'night' ? 'dark' : 'light' })
    await page.waitForTimeout(ANIMATION_DURATION_MS)
    await waitForCharts(phone)
    const fileUrl = new URL(`../../screenshots/${name}.${theme}-${viewport.width}.png`, import.meta.url)
    await page.screenshot({ path: fileURLToPath(fileUrl) })
  }
}
