import { compareNewestFirst } from '@chakara/domain/catches/catchDays'
import type { Catch } from '@chakara/domain/records/catch'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { ListRow } from '@components/Layout/ListRow'
import { SectionHeading } from '@components/Layout/SectionHeading'
import { CatchRow } from '@features/RecordKeeping/CatchRow'
import { useRouter } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

/** A list inside the form's scroll view cannot be virtualised, and a long trip has hundreds of catches. */
const PAGE_SIZE = 20

export function TripCatches({ tripId, catches }: { tripId: string; catches: readonly Catch[] }): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  const sortedCatches = [...catches].sort(compareNewestFirst)

  return (
    <>
      <SectionHeading title={t('trips.catches.title')}>
        <Button
          variant="link"
          icon={Plus}
          label={t('trips.catches.add')}
          onPress={() => router.navigate({ pathname: '/catch/new', params: { tripId } })}
        />
      </SectionHeading>
      {sortedCatches.slice(0, visibleCount).map(catchRecord => (
        <CatchRow key={catchRecord.id} catchRecord={catchRecord} isInTrip />
      ))}
      {catches.length > visibleCount && (
        <Button
          variant="link"
          label={t('trips.catches.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {catches.length === 0 && (
        <ListRow>
          <AppText color="textMuted">{t('trips.catches.none')}</AppText>
        </ListRow>
      )}
    </>
  )
}
