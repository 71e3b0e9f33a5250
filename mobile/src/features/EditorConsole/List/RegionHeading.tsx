import type { AdvisoryStatus } from '@chakara/domain/advisories/advisory'
import { excludeExpired, type RegionGroup } from '@chakara/domain/editing/listing'
import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { SectionHeading } from '@components/Layout/SectionHeading'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { Selection } from './useSelection'

type RegionHeadingProps = { group: RegionGroup; status: AdvisoryStatus; selection: Selection; currentTime: number }

export function RegionHeading({ group, status, selection, currentTime }: RegionHeadingProps): ReactNode {
  const { t } = useTranslation()
  const { advisories } = group
  const region = t(`regions.${group.region}`)
  const unexpired = excludeExpired(advisories, currentTime)
  const isSelected = selection.areAllSelected(unexpired)

  return (
    <SectionHeading title={`${region} · ${t(`editorConsole.list.count.${status}`, { count: advisories.length })}`}>
      {unexpired.length > 0 && (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('editorConsole.list.regionSelection', { region })}
          onPress={() => selection.setSelected(isSelected ? advisories : unexpired, !isSelected)}
          style={styles.action}
        >
          <AppText variant="small" color="primary" align="right" isBold>
            {t(isSelected ? 'editorConsole.list.clearRegion' : 'editorConsole.list.selectRegion')}
          </AppText>
        </Touchable>
      )}
    </SectionHeading>
  )
}

const styles = StyleSheet.create({
  action: { justifyContent: 'center', maxWidth: '45%' }
})
