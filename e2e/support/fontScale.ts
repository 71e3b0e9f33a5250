/** Runs in the page. Returns the function that restores the sizes. */
function scaleFonts(fontScale) {
  // react-native-web discards these props, so they are read from the nearest React component that has them.
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'))
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
      if (allowFontScaling === false) return 1
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier
    }

    return Infinity
  }

  const elements = [...document.querySelectorAll('[style*="font-size"]')]
  const originals = elements.map(element => ({
    element,
    fontSize: element.style.fontSize,
    lineHeight: element.style.lineHeight
  }))
  for (const { element, fontSize, lineHeight } of originals) {
    const scale = Math.min(fontScale, getMaxScale(element))
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`
    if (lineHeight) element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`
  }

  return () => originals.forEach(({ element, ...sizes }) => Object.assign(element.style, sizes))
}

/** Enlarges the text of the current screen, as a phone's font scale does, while `action` runs. */
export async function runWithFontScale(page, fontScale, action) {
  const restoreHandle = await page.evaluateHandle(scaleFonts, fontScale)
  await action()
  await restoreHandle.evaluate(restoreSizes => restoreSizes())
}
