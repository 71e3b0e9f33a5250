import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { SheetSelect } from '@components/Form/Select'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { LANGUAGES } from '@locales/languages'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Languages from 'lucide-react-native/icons/languages'
import type { ReactNode } from 'react'

import { useLanguageSelection } from './useLanguageSelection'

// Many phones are set to English by the shop. Other scripts in the label show a reader of no English what it opens.
const ENGLISH_LABEL = [LANGUAGES.en, LANGUAGES.hi, LANGUAGES.ta].map(({ nativeName }) => nativeName).join(' · ')

/** For the `brand` background. */
export function LanguageButton(): ReactNode {
  const styles = useStyles()
  const selection = useLanguageSelection()

  return (
    <SheetSelect {...selection} style={styles.button}>
      <Icon icon={Languages} color="onBrand" size={20} />
      <AppText color="onBrand" maxFontSizeMultiplier={1.2}>
        {selection.value === 'en' ? ENGLISH_LABEL : LANGUAGES[selection.value].nativeName}
      </AppText>
      <Icon icon={ChevronDown} color="onBrandMuted" size={20} />
    </SheetSelect>
  )
}

const useStyles = createStyleHook(colors => ({
  button: {
    alignItems: 'center',
    alignSelf: 'flex-end',
    backgroundColor: colors.brandRaised,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md
  }
}))
