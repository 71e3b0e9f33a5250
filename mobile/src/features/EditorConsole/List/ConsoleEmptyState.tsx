import type { AdvisoryStatus } from '@chakara/domain/advisories/advisory'
import { Button } from '@components/Buttons/Button'
import { EmptyState } from '@components/States/EmptyState'
import { useRefreshControl } from '@hooks/useRefreshControl'
import Inbox from 'lucide-react-native/icons/inbox'
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

type ConsoleEmptyStateProps = {
  status: AdvisoryStatus
  /** True when advisories with `status` exist and the filter hides all of them. */
  isFiltered: boolean
  onClearFilter: () => void
  onCreate: () => void
  onRefresh: () => Promise<unknown>
}

export function ConsoleEmptyState(props: ConsoleEmptyStateProps): ReactNode {
  const { status, isFiltered, onClearFilter, onCreate, onRefresh } = props
  const { t } = useTranslation()
  const refreshControl = useRefreshControl(onRefresh)
  const cause = isFiltered ? 'filtered' : status

  return (
    <EmptyState
      icon={isFiltered ? SearchX : Inbox}
      title={t(`editorConsole.list.empty.${cause}.title`)}
      message={t(`editorConsole.list.empty.${cause}.message`)}
      refreshControl={refreshControl}
    >
      {isFiltered ? (
        <Button variant="secondary" label={t('editorConsole.list.showAll')} onPress={onClearFilter} />
      ) : (
        <Button variant="secondary" icon={Plus} label={t('editorConsole.form.newTitle')} onPress={onCreate} />
      )}
    </EmptyState>
  )
}
