import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'

/** The grey box that all inputs share. */
export const useInputStyles = createStyleHook(colors => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.inputFill,
    borderColor: colors.inputFill,
    borderRadius: CORNER_RADIUS,
    borderWidth: 2,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10
  },
  focused: { backgroundColor: colors.surface, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  value: { flex: 1, minWidth: 0 }
}))
