import type { CatchDay } from '@chakara/domain/catches/catchDays'
import type { Catch } from '@chakara/domain/records/catch'
import { FloatingButton } from '@components/Buttons/FloatingButton'
import { CatchRow } from '@features/RecordKeeping/CatchRow'
import { RecordList } from '@features/RecordKeeping/RecordList'
import { useRouter } from 'expo-router'
import Fish from 'lucide-react-native/icons/fish'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CatchDayHeading } from './CatchDayHeading'
import { CurrentMonthCard } from './CurrentMonthCard'
import { useCatchDays } from './useCatchDays'

function isCatchDay(item: CatchDay | Catch): item is CatchDay {
  return 'catches' in item
}

export function CatchLog(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const days = useCatchDays()

  return (
    <>
      <RecordList
        items={days.flatMap(day => [day, ...day.catches])}
        keyExtractor={item => (isCatchDay(item) ? item.date : item.id)}
        getItemType={item => (isCatchDay(item) ? 'day' : 'catch')}
        renderItem={({ item }) => (isCatchDay(item) ? <CatchDayHeading day={item} /> : <CatchRow catchRecord={item} />)}
        ListHeaderComponent={<CurrentMonthCard days={days} />}
        emptyState={{ icon: Fish, title: t('records.noCatches.title'), message: t('records.noCatches.text') }}
      />
      <FloatingButton label={t('records.logCatch')} onPress={() => router.navigate('/catch/new')} />
    </>
  )
}
