import { FloatingButton } from '@components/Buttons/FloatingButton'
import { RecordList } from '@features/RecordKeeping/RecordList'
import { useRecords } from '@hooks/useRecords'
import { useRouter } from 'expo-router'
import Ship from 'lucide-react-native/icons/ship'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { VesselRow } from './VesselRow'

export function VesselList(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const vessels = useRecords('vessels')

  return (
    <>
      <RecordList
        items={[...vessels].sort((first, second) => first.name.localeCompare(second.name))}
        keyExtractor={vessel => vessel.id}
        renderItem={({ item }) => <VesselRow vessel={item} />}
        emptyState={{ icon: Ship, title: t('records.noVessels.title'), message: t('records.noVessels.text') }}
      />
      <FloatingButton label={t('records.addVessel')} onPress={() => router.navigate('/vessel/new')} />
    </>
  )
}
