import type { WeatherConditions } from '@chakara/domain/weather/forecast'
import { classifyWaves, isStrongWind } from '@chakara/domain/weather/thresholds'
import { Badge } from '@components/Elements/Badge'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StrongWindBadge } from './StrongWindBadge'
import { WAVE_TONES } from './waveTone'

export function ConditionBadges({ conditions }: { conditions: WeatherConditions }): ReactNode {
  const { t } = useTranslation()
  const waveHazard = classifyWaves(conditions.waveHeightM)

  return (
    <>
      {isStrongWind(conditions.windSpeedMps) && <StrongWindBadge />}
      {waveHazard && <Badge tone={WAVE_TONES[waveHazard]} icon={Waves} label={t(`safety.hazard.${waveHazard}`)} />}
    </>
  )
}
