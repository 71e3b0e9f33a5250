import { ADVISORY_STATUSES, type AdvisoryStatus } from '@chakara/domain/advisories/advisory'
import { SegmentedControl } from '@components/Form/SegmentedControl'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

type StatusTabsProps = {
  status: AdvisoryStatus
  /** Shown on the selected tab. */
  advisoryCount: number | undefined
  onChange: (status: AdvisoryStatus) => void
}

export function StatusTabs({ status, advisoryCount, onChange }: StatusTabsProps): ReactNode {
  const { t } = useTranslation()
  const options = ADVISORY_STATUSES.map(value => {
    const name = t(`editorConsole.list.tabs.${value}`)

    return { value, label: value === status && advisoryCount ? `${name} ${advisoryCount}` : name }
  })

  return (
    <SegmentedControl label={t('editorConsole.list.status')} options={options} value={status} onChange={onChange} />
  )
}
