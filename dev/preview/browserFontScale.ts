import { Dimensions } from 'react-native'

let simulatedFontScale = 1

// react-native-web always reports a font scale of 1. This listener runs before those of the components.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = simulatedFontScale
})

/** Sets the `fontScale` that `useWindowDimensions` returns. It does not enlarge text. */
export function setFontScale(fontScale: number): void {
  simulatedFontScale = fontScale
  window.visualViewport?.dispatchEvent(new Event('resize'))
}
