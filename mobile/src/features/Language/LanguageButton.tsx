import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useAppServices } from '@hooks/useAppServices'
import { LANGUAGES } from '@locales/languages'
import { selectLanguage } from '@stores/preferencesStore'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Languages from 'lucide-react-native/icons/languages'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { LanguageSheet } from './LanguageSheet'

// Many phones are set to English by the shop. Other scripts in the label show a reader of no English what it opens.
const ENGLISH_LABEL = [LANGUAGES.en, LANGUAGES.hi, LANGUAGES.ta].map(({ nativeName }) => nativeName).join(' · ')

/** For the `brand` background. */
export function LanguageButton(): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const language = useStore(useAppServices().preferencesStore, selectLanguage)
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Touchable aria-label={t('common.language')} onPress={() => setIsOpen(true)} style={styles.button}>
        <Icon icon={Languages} color="onBrand" size={20} />
        <AppText color="onBrand" maxFontSizeMultiplier={1.2}>
          {language === 'en' ? ENGLISH_LABEL : LANGUAGES[language].nativeName}
        </AppText>
        <Icon icon={ChevronDown} color="onBrandMuted" size={20} />
      </Touchable>
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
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
