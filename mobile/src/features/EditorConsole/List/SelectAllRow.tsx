import type { Advisory } from '@chakara/domain/advisories/advisory'
import { excludeExpired } from '@chakara/domain/editing/listing'
import { AppText } from '@components/Elements/AppText'
import { CheckboxRow } from '@components/Form/CheckboxRow'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Selection } from './useSelection'

type SelectAllRowProps = { advisories: Advisory[]; selection: Selection; currentTime: number }

export function SelectAllRow({ advisories, selection, currentTime }: SelectAllRowProps): ReactNode {
  const { t } = useTranslation()
  const unexpired = excludeExpired(advisories, currentTime)
  if (unexpired.length === 0) return null

  const expiredCount = advisories.length - unexpired.length
  const agencies = [...new Set(advisories.map(advisory => advisory.sourceAgency))].join(', ')
  const details = [
    t('editorConsole.list.source', { agencies }),
    expiredCount > 0 && t('editorConsole.list.expiredExcluded', { count: expiredCount })
  ]

  return (
    <CheckboxRow
      isChecked={selection.areAllSelected(unexpired)}
      onChange={isChecked => selection.setSelected(isChecked ? unexpired : advisories, isChecked)}
    >
      <AppText isBold color="primary">
        {t('editorConsole.list.selectAll', { total: unexpired.length })}
      </AppText>
      <AppText variant="small" color="textMuted">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </CheckboxRow>
  )
}
