import { IconButton } from '@components/Buttons/IconButton'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { Select } from '@components/Form/Select'
import { SPACING } from '@constants/layout'
import { joinFacts } from '@features/Advisories/factText'
import { useLastUpdatedText } from '@hooks/useLastUpdatedText'
import { useRegionOptions } from '@hooks/useRegionOptions'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { useRouter } from 'expo-router'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

/** The window width that each character of a large title needs, with the buttons beside it. */
const WINDOW_WIDTH_PER_CHARACTER = 21

type HomeHeaderProps = { currentTime: number; updatedAt: number | null; children: ReactNode }

export function HomeHeader({ currentTime, updatedAt, children }: HomeHeaderProps): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const { formatDate } = useTimeFormat()
  const regionOptions = useRegionOptions()
  const { regionId, landingCentre, selectRegion } = useViewedRegion()
  const lastUpdatedText = useLastUpdatedText(updatedAt)
  const title = `${landingCentre.name}, ${t(`regions.${regionId}`)}`
  const isTitleLarge = title.length * WINDOW_WIDTH_PER_CHARACTER <= useWindowDimensions().width

  return (
    <View style={styles.header}>
      <View style={styles.controls}>
        <Select
          label={t('common.region')}
          options={regionOptions}
          value={regionId}
          onChange={selectRegion}
          style={styles.region}
        >
          <AppText
            variant={isTitleLarge ? 'heading' : 'body'}
            isBold
            color="onBrand"
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
          <Icon icon={ChevronDown} color="onBrand" />
        </Select>
        <IconButton
          variant="onBrand"
          icon={LifeBuoy}
          color="dangerOnBrand"
          label={t('home.help')}
          onPress={() => router.navigate('/help')}
        />
        {children}
      </View>
      <AppText variant="caption" color="onBrandMuted" maxFontSizeMultiplier={1.3}>
        {joinFacts([formatDate(currentTime), lastUpdatedText])}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.sm },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  region: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.xs },
  title: { flexShrink: 1 }
})
