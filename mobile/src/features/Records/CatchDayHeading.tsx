import type { CatchDay } from '@chakara/domain/catches/catchDays'
import { sumWeightKg } from '@chakara/domain/catches/totals'
import { getIstDayStart } from '@chakara/domain/time/ist'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { ReactNode } from 'react'

import { WeightHeading } from './WeightHeading'

export function CatchDayHeading({ day }: { day: CatchDay }): ReactNode {
  const { formatRelativeDate } = useTimeFormat()
  const title = formatRelativeDate(getIstDayStart(day.date), useCurrentTime())

  return <WeightHeading title={title} weightKg={sumWeightKg(day.catches)} />
}
