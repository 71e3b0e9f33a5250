export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const CORNER_RADIUS = 4
export const BUTTON_HEIGHT = 52
export const MIN_TOUCH_SIZE = 48

export const FLOATING_SHADOW = '0 2px 8px rgba(5, 10, 20, 0.25)'
