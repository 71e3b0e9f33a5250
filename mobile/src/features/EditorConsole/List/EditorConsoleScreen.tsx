import type { AdvisoryStatus } from '@chakara/domain/advisories/advisory'
import { EMPTY_FILTER, filterAdvisories } from '@chakara/domain/editing/listing'
import { Button } from '@components/Buttons/Button'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { Notice } from '@components/States/Notice'
import { StaleDataBar } from '@components/States/StaleDataBar'
import { useHardwareBack } from '@hooks/useHardwareBack'
import { useRequestState } from '@hooks/useRequestState'
import { useSession } from '@hooks/useSession'
import { getErrorStatus } from '@infrastructure/api/apiErrors'
import { useQuery } from '@tanstack/react-query'
import { useRouter } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { createEditorListQuery } from '../editorApi'
import { RequestFallback } from '../RequestFallback'
import { useActionResult } from '../useActionResult'
import { ChartPreview } from './ChartPreview'
import { ConsoleEmptyState } from './ConsoleEmptyState'
import { ConsoleFilters } from './ConsoleFilters'
import { ConsoleList } from './ConsoleList'
import { SelectionActions } from './SelectionActions'
import { StatusTabs } from './StatusTabs'
import { useSelection } from './useSelection'

export function EditorConsoleScreen(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const { resultMessage, clearResult } = useActionResult()
  const [status, setStatus] = useState<AdvisoryStatus>('draft')
  const [filter, setFilter] = useState(EMPTY_FILTER)
  const [isPreviewOpen, setIsPreviewOpen] = useState(false)
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery(createEditorListQuery(useSession(), status))
  const requestState = useRequestState([{ error, isFetching }])

  const isForbidden = getErrorStatus(error) === 403
  const advisories = data && !isForbidden ? filterAdvisories(data, filter) : null
  const hasRows = advisories !== null && advisories.length > 0
  const selection = useSelection(advisories ?? [])
  const closePreview = (): void => setIsPreviewOpen(false)
  const openNewForm = (): void => router.navigate({ pathname: '/editor/new', params: filter })
  useHardwareBack(isPreviewOpen, closePreview)

  function changeStatus(newStatus: AdvisoryStatus): void {
    setStatus(newStatus)
    selection.clearSelection()
  }

  return (
    <Screen>
      <ScreenHeader title={t('editorConsole.title')} onBack={isPreviewOpen ? closePreview : undefined}>
        {!isForbidden && (
          <Button variant="link" icon={Plus} label={t('editorConsole.list.new')} onPress={openNewForm} />
        )}
      </ScreenHeader>
      {!isForbidden && (
        <ConsoleFilters filter={filter} onChange={setFilter}>
          {!isPreviewOpen && <StatusTabs status={status} advisoryCount={advisories?.length} onChange={changeStatus} />}
        </ConsoleFilters>
      )}
      {advisories ? (
        <StaleDataBar requestState={requestState} updatedAt={dataUpdatedAt} />
      ) : (
        <RequestFallback error={error} onRetry={refetch} />
      )}
      {advisories?.length === 0 && (
        <ConsoleEmptyState
          status={status}
          isFiltered={data?.length !== 0}
          onClearFilter={() => setFilter(EMPTY_FILTER)}
          onCreate={openNewForm}
          onRefresh={refetch}
        />
      )}
      {hasRows && (
        <View style={styles.content}>
          {/* The list stays mounted below the preview, which keeps its scroll position. */}
          <View aria-hidden={isPreviewOpen} style={styles.content}>
            <ConsoleList
              key={`${status}/${filter.region}/${filter.type}`}
              status={status}
              advisories={advisories}
              selection={selection}
              onRefresh={refetch}
            />
          </View>
          {isPreviewOpen && <ChartPreview advisories={advisories} selection={selection} filter={filter} />}
        </View>
      )}
      {resultMessage !== null && (
        <Notice
          isFullWidth
          isAnnounced
          tone="pfz"
          icon={CircleCheck}
          message={resultMessage}
          action={{ label: t('common.close'), onPress: clearResult }}
        />
      )}
      {hasRows && (
        <SelectionActions
          key={status}
          status={status}
          selection={selection}
          isPreviewOpen={isPreviewOpen}
          onPreviewChange={setIsPreviewOpen}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 }
})
