import { READING_LIFETIME_MS } from '@chakara/domain/navigation/readingAge'
import { IconButton } from '@components/Buttons/IconButton'
import { LocationPrompt } from '@components/States/LocationPrompt'
import { Notice } from '@components/States/Notice'
import { SPACING } from '@constants/layout'
import { useCurrentTime } from '@hooks/useCurrentTime'
import type { LivePosition } from '@hooks/useLivePosition'
import { useTimeFormat } from '@hooks/useTimeFormat'
import Locate from 'lucide-react-native/icons/locate'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import LocateOff from 'lucide-react-native/icons/locate-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { FloatingCard } from './FloatingCard'

const STATE_ICONS = { live: LocateFixed, searching: Locate, lost: Locate, denied: LocateOff }

type LocateControlProps = { livePosition: LivePosition; isPending: boolean; bottomInset: number; onPress: () => void }

/** The locate button. While `isPending` is true, a notice above it says why the chart has not moved. */
export function LocateControl({ livePosition, isPending, bottomInset, onPress }: LocateControlProps): ReactNode {
  const { state, reading } = livePosition
  const { t } = useTranslation()
  const { formatAge } = useTimeFormat()
  const currentTime = useCurrentTime()
  // Above an open sheet a permanent notice would cover most of the chart.
  const isNoticeVisible = isPending || (state === 'lost' && bottomInset === 0)

  function renderNotice(): ReactNode {
    switch (state) {
      case 'denied':
        return <LocationPrompt message={t('map.position.denied')} />
      case 'searching':
        return <Notice tone="primary" icon={Locate} message={t('map.position.searching')} />
      case 'live':
        return <Notice tone="neutral" icon={LocateOff} message={t('map.position.outsideChart')} />
      case 'lost': {
        // currentTime advances less often than livePosition, and a lost reading must not be dated "just now".
        const age = formatAge(reading.measuredAt, Math.max(currentTime, reading.measuredAt + READING_LIFETIME_MS))

        return <Notice tone="caution" icon={LocateOff} message={t('map.position.lost', { age })} />
      }
    }
  }

  return (
    <View style={[styles.control, { bottom: bottomInset + SPACING.md }]}>
      {isNoticeVisible && <FloatingCard>{renderNotice()}</FloatingCard>}
      <IconButton
        variant="floating"
        icon={STATE_ICONS[state]}
        color={state === 'live' ? 'primary' : 'text'}
        label={t('map.position.locate')}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end' },
  control: { gap: SPACING.sm, left: SPACING.lg, pointerEvents: 'box-none', position: 'absolute', right: SPACING.lg }
})
