import { SkeletonBlock } from '@components/States/Skeleton'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

export function SectionSkeleton(): ReactNode {
  const { t } = useTranslation()

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonBlock height={72} />
    </View>
  )
}
