import type { Advisory } from '@chakara/domain/advisories/advisory'
import { excludeExpired } from '@chakara/domain/editing/listing'
import { findSupersededGroups, hasMixedIssueDates, type SupersededKind } from '@chakara/domain/editing/supersession'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { CheckboxRow } from '@components/Form/CheckboxRow'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { FailureNotice } from '@components/States/FailureNotice'
import { Notice } from '@components/States/Notice'
import { RetryButton } from '@components/States/RetryButton'
import { SPACING } from '@constants/layout'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useSubmission } from '@hooks/useSubmission'
import Send from 'lucide-react-native/icons/send'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useActionResult } from '../useActionResult'
import { PublicationSummary } from './PublicationSummary'
import { formatRegions } from './regionText'
import { type IncomingAdvisory, usePublishedAdvisories } from './usePublishedAdvisories'

type PublicationSheetProps = {
  advisories: readonly IncomingAdvisory[]
  /** Whether the offer to withdraw earlier days' zones starts checked. */
  isReplacementDefault: boolean
  /** Sends the request. The sheet shows a rejection and stays open. */
  onPublish: (superseded: Advisory[]) => Promise<void>
  onClose: () => void
}

export function PublicationSheet(props: PublicationSheetProps): ReactNode {
  const { advisories, isReplacementDefault, onPublish, onClose } = props
  const { t } = useTranslation()
  const { reportResult } = useActionResult()
  const currentTime = useCurrentTime()
  const { published, error: loadError, retry } = usePublishedAdvisories(advisories)
  const [isCheckedByKind, setIsCheckedByKind] = useState<Record<SupersededKind, boolean>>({
    earlier_zones: isReplacementDefault,
    cloud_cover: true,
    // A ban is a legal order, and one zone near a region's border must not remove it unnoticed.
    fishing_ban: false
  })

  const groups = findSupersededGroups(advisories, published ?? [], currentTime)
  const superseded = new Set(groups.filter(group => isCheckedByKind[group.kind]).flatMap(group => group.advisories))
  const retained = (published ?? []).filter(advisory => !superseded.has(advisory))
  const expiredCount = advisories.length - excludeExpired(advisories, currentTime).length

  const { submit, isSubmitting, error } = useSubmission(async () => {
    await onPublish([...superseded])
    const sentences: string[] = [t('editorConsole.result.published', { count: advisories.length })]
    if (superseded.size > 0) sentences.push(t('editorConsole.result.withdrawn', { count: superseded.size }))
    reportResult(sentences.join('\n'))
  })

  const action = (
    <View style={styles.action}>
      <FailureNotice error={loadError ?? error} />
      {loadError ? (
        <RetryButton onRetry={retry} />
      ) : (
        <Button
          icon={Send}
          label={t('editorConsole.publication.confirm')}
          isBusy={isSubmitting || !published}
          onPress={submit}
        />
      )}
    </View>
  )

  return (
    <ModalSheet
      title={t('editorConsole.publication.title', { count: advisories.length })}
      onClose={() => !isSubmitting && onClose()}
      action={action}
    >
      <PublicationSummary advisories={advisories} />
      <View style={styles.details}>
        {groups.map(({ kind, advisories: group }) => (
          <CheckboxRow
            key={kind}
            variant="card"
            isChecked={isCheckedByKind[kind]}
            onChange={isChecked => setIsCheckedByKind({ ...isCheckedByKind, [kind]: isChecked })}
          >
            <AppText isBold>{t(`editorConsole.publication.superseded.${kind}`, { count: group.length })}</AppText>
            <AppText variant="small" color="textMuted">
              {`${formatRegions(t, group)} · ${t(`editorConsole.publication.supersededHint.${kind}`)}`}
            </AppText>
          </CheckboxRow>
        ))}
        {hasMixedIssueDates(advisories, retained, currentTime) && (
          <Notice tone="caution" icon={TriangleAlert} message={t('editorConsole.publication.mixedDays')} />
        )}
        {expiredCount > 0 && (
          <Notice
            tone="caution"
            icon={TriangleAlert}
            message={t('editorConsole.publication.expired', { count: expiredCount })}
          />
        )}
        <AppText variant="small" color="textMuted">
          {t('editorConsole.publication.alertHint')}
        </AppText>
      </View>
    </ModalSheet>
  )
}

const styles = StyleSheet.create({
  action: { gap: SPACING.md },
  details: { gap: SPACING.md, padding: SPACING.lg }
})
