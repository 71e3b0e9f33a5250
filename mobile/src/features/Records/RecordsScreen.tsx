import { SegmentedControl } from '@components/Form/SegmentedControl'
import { TabScreen } from '@components/Layout/TabScreen'
import { SPACING } from '@constants/layout'
import { RecordKeepingGate } from '@features/RecordKeeping/RecordKeepingGate'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CatchLog } from './CatchLog'
import { VesselList } from './VesselList'

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation()
  const [collection, setCollection] = useState<'catches' | 'vessels'>('catches')

  return (
    <TabScreen title={t('common.tabs.records')}>
      <RecordKeepingGate>
        <View style={styles.segments}>
          <SegmentedControl
            label={t('common.tabs.records')}
            options={[
              { value: 'catches', label: t('records.catchLogs') },
              { value: 'vessels', label: t('records.vessels') }
            ]}
            value={collection}
            onChange={setCollection}
          />
        </View>
        {collection === 'catches' ? <CatchLog /> : <VesselList />}
      </RecordKeepingGate>
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  segments: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg }
})
