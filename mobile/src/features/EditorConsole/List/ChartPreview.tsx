import type { Advisory } from '@chakara/domain/advisories/advisory'
import { type AdvisoryFilter, listBoundsCorners } from '@chakara/domain/editing/listing'
import { Chart } from '@components/Chart/Chart'
import { AppText } from '@components/Elements/AppText'
import { DisclaimerFooter } from '@components/Layout/DisclaimerFooter'
import { ListRow } from '@components/Layout/ListRow'
import { createStyleHook } from '@hooks/useAppearance'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useProfile } from '@hooks/useProfile'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ConsoleRow } from './ConsoleRow'
import type { Selection } from './useSelection'

type ChartPreviewProps = {
  /** Must not be empty. */
  advisories: Advisory[]
  selection: Selection
  filter: AdvisoryFilter
}

/** Covers its parent. It draws the selection when it opens with one, and otherwise all of `advisories`. */
export function ChartPreview({ advisories, selection, filter }: ChartPreviewProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { units } = useProfile()
  const currentTime = useCurrentTime()
  const hasSelection = selection.advisories.length > 0
  const [hasInitialSelection] = useState(hasSelection)
  const [pressedId, setPressedId] = useState<string>()

  const previewed = hasInitialSelection && hasSelection ? selection.advisories : advisories
  const regionWideCount = previewed.filter(advisory => !advisory.geometry).length
  const pressedAdvisory = advisories.find(advisory => advisory.id === pressedId)

  return (
    <View style={styles.preview}>
      <Chart
        advisories={previewed}
        selectedAdvisoryId={pressedId}
        focusPositions={previewed.flatMap(listBoundsCorners)}
        focusKey={`${filter.region}/${filter.type}`}
        scaleUnits={units}
        onPress={(_position, advisory) => setPressedId(advisory?.id)}
      />
      {pressedAdvisory ? (
        <ConsoleRow advisory={pressedAdvisory} selection={selection} currentTime={currentTime} />
      ) : (
        <ListRow>
          <AppText isBold>{t('editorConsole.preview.count', { count: previewed.length - regionWideCount })}</AppText>
          <AppText variant="small" color="textMuted">
            {regionWideCount > 0
              ? t('editorConsole.preview.regionWide', { count: regionWideCount })
              : t('editorConsole.preview.hint')}
          </AppText>
        </ListRow>
      )}
      <DisclaimerFooter />
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  preview: { backgroundColor: colors.surface, inset: 0, position: 'absolute' }
}))
