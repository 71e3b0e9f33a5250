import type { Advisory } from '@chakara/domain/advisories/advisory'
import { Notice } from '@components/States/Notice'
import { buildAdvisoryHref } from '@features/Advisories/advisoryRoutes'
import { joinFacts } from '@features/Advisories/factText'
import { formatAdvisoryTitle } from '@locales/advisoryTitle'
import { useRouter } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function TideNote({ note }: { note: Advisory }): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()

  return (
    <Notice
      tone="caution"
      icon={TriangleAlert}
      message={joinFacts([formatAdvisoryTitle(t, note), note.sourceAgency])}
      action={{ label: t('tides.readNote'), onPress: () => router.navigate(buildAdvisoryHref(note)) }}
      isFullWidth
    />
  )
}
