import { Button } from '@components/Buttons/Button'
import { FLOATING_SHADOW, SPACING } from '@constants/layout'
import { AdvisoryFigures } from '@features/Advisories/AdvisoryFigures'
import { buildAdvisoryHref, buildTripPlanHref } from '@features/Advisories/advisoryRoutes'
import { BoatCourseRow } from '@features/Advisories/BoatCourseRow'
import type { LocatedAdvisory } from '@features/Advisories/LocatedAdvisory'
import { ZoneBoundaryNotice } from '@features/Boundary/ZoneBoundaryNotice'
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { createStyleHook } from '@hooks/useAppearance'
import { useHardwareBack } from '@hooks/useHardwareBack'
import { useRouter } from 'expo-router'
import Route from 'lucide-react-native/icons/route'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { AdvisorySheetHeader } from './AdvisorySheetHeader'

const HANDLE_HEIGHT = 12
/** For the tab bar, the footer, the toolbar and a strip of chart. */
const RESERVED_WINDOW_HEIGHT = 350
const MIN_HEIGHT_LIMIT = 200

type AdvisorySheetProps = LocatedAdvisory & { onHeightChange: (height: number) => void; onClose: () => void }

/** The library's handle has a screen-reader label in English. */
function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />
}

/** Open while it is mounted. The close button, a swipe down and Android's back button call `onClose`. */
export function AdvisorySheet({ onHeightChange, onClose, ...locatedAdvisory }: AdvisorySheetProps): ReactNode {
  const { advisory, origin, course } = locatedAdvisory
  const styles = useStyles()
  const { t } = useTranslation()
  const router = useRouter()
  const maxHeight = Math.max(useWindowDimensions().height - RESERVED_WINDOW_HEIGHT, MIN_HEIGHT_LIMIT)
  const isZone = advisory.type === 'pfz'
  useHardwareBack(true, onClose)

  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its buttons from VoiceOver.
      accessible={false}
      accessibilityLabel={null}
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={styles.sheet}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          key={advisory.id}
          style={styles.content}
          onLayout={({ nativeEvent }) => onHeightChange(Math.min(nativeEvent.layout.height + HANDLE_HEIGHT, maxHeight))}
        >
          <AdvisorySheetHeader {...locatedAdvisory} onClose={onClose} />
          <AdvisoryFigures advisory={advisory} course={course} />
          {advisory.geometry && <BoatCourseRow geometry={advisory.geometry} origin={origin} />}
          {isZone && <ZoneBoundaryNotice geometry={advisory.geometry} />}
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={t('map.details')}
              onPress={() => router.navigate(buildAdvisoryHref(advisory))}
              style={styles.action}
            />
            {isZone && (
              <Button
                icon={Route}
                label={t('map.planTrip')}
                onPress={() => router.navigate(buildTripPlanHref(advisory))}
                style={styles.action}
              />
            )}
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  )
}

const useStyles = createStyleHook(colors => ({
  action: { flexGrow: 1, maxWidth: '100%', minWidth: '47%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  content: { gap: SPACING.sm, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.border,
    borderRadius: 2,
    height: 4,
    marginTop: HANDLE_HEIGHT - 4,
    width: 36
  },
  sheet: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW }
}))
