import { ExplanationItem } from '@components/Layout/ExplanationItem'
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain'
import MapIcon from 'lucide-react-native/icons/map'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

const TOPICS = [
  { topic: 'advice', icon: ShieldAlert },
  { topic: 'forecast', icon: CloudSunRain },
  { topic: 'chart', icon: MapIcon }
] as const

export function DisclaimerText(): ReactNode {
  const { t } = useTranslation()

  return TOPICS.map(({ topic, icon }) => (
    <ExplanationItem
      key={topic}
      icon={icon}
      tone="caution"
      title={t(`profile.disclaimer.${topic}Title`)}
      text={t(`profile.disclaimer.${topic}Text`)}
    />
  ))
}
