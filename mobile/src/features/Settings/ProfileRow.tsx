import { AppText } from '@components/Elements/AppText'
import { ListRow } from '@components/Layout/ListRow'
import { CORNER_RADIUS } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useProfile } from '@hooks/useProfile'
import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/, 2).map(word => Array.from(word)[0])

  return firstLetters.join('').toUpperCase()
}

export function ProfileRow(): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const router = useRouter()
  const { displayName, landingCentre, homeRegion } = useProfile()
  const homeText = `${landingCentre.name}, ${t(`regions.${homeRegion}`)}`

  return (
    <ListRow
      aria-label={t('settings.profile')}
      aria-valuetext={`${displayName}, ${homeText}`}
      onPress={() => router.navigate('/settings/profile')}
      leading={
        <View style={styles.avatar}>
          <AppText variant="heading" color="onBrand" maxFontSizeMultiplier={1} numberOfLines={1} adjustsFontSizeToFit>
            {getInitials(displayName)}
          </AppText>
        </View>
      }
    >
      <AppText isBold maxFontSizeMultiplier={1.4}>
        {displayName}
      </AppText>
      <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1.4}>
        {homeText}
      </AppText>
    </ListRow>
  )
}

const useStyles = createStyleHook(colors => ({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.brandRaised,
    borderRadius: CORNER_RADIUS,
    height: 44,
    justifyContent: 'center',
    width: 44
  }
}))
