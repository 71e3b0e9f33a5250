import type { Advisory } from '@chakara/domain/advisories/advisory'
import { getValidityState } from '@chakara/domain/advisories/validity'
import { IconButton } from '@components/Buttons/IconButton'
import { AppText } from '@components/Elements/AppText'
import { Badge } from '@components/Elements/Badge'
import { CheckboxRow } from '@components/Form/CheckboxRow'
import { ADVISORY_TONES } from '@constants/advisoryTones'
import { SPACING } from '@constants/layout'
import { formatAdvisorySummary } from '@features/Advisories/advisorySummary'
import { createStyleHook } from '@hooks/useAppearance'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { formatAdvisoryTitle } from '@locales/advisoryTitle'
import { useRouter } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Selection } from './useSelection'

type ConsoleRowProps = { advisory: Advisory; selection: Selection; currentTime: number }

export function ConsoleRow({ advisory, selection, currentTime }: ConsoleRowProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const router = useRouter()
  const measurementFormat = useMeasurementFormat()
  const { formatTimeRange } = useTimeFormat()
  const { id, status, type, validFrom, validTo } = advisory
  const isExpired = getValidityState(advisory, currentTime) === 'expired'
  const title = formatAdvisoryTitle(t, advisory)
  const summary = formatAdvisorySummary(t, measurementFormat, advisory)
  // The summary of a bloom ("High bloom") includes its type.
  const isSummaryInBadge = type === 'bloom' && summary !== null

  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <CheckboxRow
          variant="bare"
          isChecked={selection.areAllSelected([advisory])}
          onChange={isChecked => selection.setSelected([advisory], isChecked)}
        >
          <View style={styles.texts}>
            <View style={styles.line}>
              <AppText isBold color={isExpired ? 'textMuted' : 'text'} style={styles.title}>
                {title}
              </AppText>
              {isExpired && <Badge tone="caution" label={t('editorConsole.list.expired')} />}
              <Badge
                tone={isExpired ? 'neutral' : ADVISORY_TONES[type]}
                label={isSummaryInBadge ? summary : t(`common.advisoryType.${type}`)}
              />
            </View>
            <View style={styles.line}>
              <AppText variant="small" color="textMuted" style={styles.validity}>
                {formatTimeRange(validFrom, validTo)}
              </AppText>
              {summary !== null && !isSummaryInBadge && (
                <AppText variant="small" color="textMuted">
                  {summary}
                </AppText>
              )}
            </View>
          </View>
        </CheckboxRow>
      </View>
      <IconButton
        icon={Pencil}
        color="textMuted"
        label={t('editorConsole.list.edit', { title })}
        onPress={() => router.navigate({ pathname: '/editor/[id]', params: { id, status } })}
      />
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  checkbox: { flex: 1 },
  line: { alignItems: 'center', columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
  row: { borderBottomWidth: 1, borderColor: colors.border, flexDirection: 'row', paddingLeft: SPACING.lg },
  texts: { gap: 2, paddingVertical: SPACING.sm },
  title: { flexBasis: '50%', flexGrow: 1 },
  validity: { flexGrow: 1, maxWidth: '100%' }
}))
