import { type Advisory, ADVISORY_STATUSES } from '@chakara/domain/advisories/advisory'
import { toFormValues } from '@chakara/domain/editing/advisoryForm'
import { Button } from '@components/Buttons/Button'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { EmptyState } from '@components/States/EmptyState'
import { useSession } from '@hooks/useSession'
import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams, useRouter } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { createEditorListQuery } from '../editorApi'
import { RequestFallback } from '../RequestFallback'
import { AdvisoryForm } from './AdvisoryForm'

/** The route parameter `status` names the list that contains the advisory. */
export function EditAdvisoryScreen(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const parameters = useLocalSearchParams()
  const status = ADVISORY_STATUSES.find(candidate => candidate === parameters.status) ?? 'draft'
  // Held in state, so that the form keeps its content when a reload removes the advisory from its list.
  const [advisory, setAdvisory] = useState<Advisory>()
  const { data, error, refetch } = useQuery({ ...createEditorListQuery(useSession(), status), enabled: !advisory })
  if (advisory) return <AdvisoryForm advisory={advisory} defaultValues={toFormValues(advisory)} />

  const listedAdvisory = data?.find(({ id }) => id === parameters.id)
  if (listedAdvisory) setAdvisory(listedAdvisory)

  return (
    <Screen>
      <ScreenHeader title={t('editorConsole.form.editTitle')} />
      {data ? (
        <EmptyState
          icon={SearchX}
          title={t('editorConsole.notFound.title')}
          message={t('editorConsole.notFound.message')}
        >
          <Button
            variant="secondary"
            label={t('editorConsole.list.seeList')}
            onPress={() => router.dismissTo('/editor')}
          />
        </EmptyState>
      ) : (
        <RequestFallback error={error} onRetry={refetch} />
      )}
    </Screen>
  )
}
