import { type CatchDay, groupCatchesByDay } from '@chakara/domain/catches/catchDays'
import { useRecords } from '@hooks/useRecords'

export function useCatchDays(): readonly CatchDay[] {
  const catches = useRecords('catches')

  return groupCatchesByDay(catches)
}
