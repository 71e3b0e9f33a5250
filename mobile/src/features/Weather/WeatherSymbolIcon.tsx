import { isDaytime } from '@chakara/domain/astronomy/sun'
import type { Position } from '@chakara/domain/geo/position'
import type { Timestamp } from '@chakara/domain/time/ist'
import type { WeatherSymbol } from '@chakara/domain/weather/forecast'
import { Icon } from '@components/Elements/Icon'
import type { ColorToken } from '@constants/colors'
import type { LucideIcon } from 'lucide-react-native'
import Cloud from 'lucide-react-native/icons/cloud'
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle'
import CloudFog from 'lucide-react-native/icons/cloud-fog'
import CloudLightning from 'lucide-react-native/icons/cloud-lightning'
import CloudMoon from 'lucide-react-native/icons/cloud-moon'
import CloudRain from 'lucide-react-native/icons/cloud-rain'
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import Minus from 'lucide-react-native/icons/minus'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import type { ReactNode } from 'react'

/** `sunIcon` replaces `icon` between sunrise and sunset. */
const SYMBOL_ICONS: Record<WeatherSymbol, { icon: LucideIcon; sunIcon?: LucideIcon }> = {
  clear: { icon: Moon, sunIcon: Sun },
  partly_cloudy: { icon: CloudMoon, sunIcon: CloudSun },
  cloudy: { icon: Cloud },
  fog: { icon: CloudFog },
  drizzle: { icon: CloudDrizzle },
  rain: { icon: CloudRain },
  heavy_rain: { icon: CloudRainWind },
  thunderstorm: { icon: CloudLightning }
}

type WeatherSymbolIconProps = {
  symbol: WeatherSymbol | null
  time: Timestamp
  position: Position
  size: number
  color?: ColorToken
}

export function WeatherSymbolIcon({ symbol, time, position, size, color }: WeatherSymbolIconProps): ReactNode {
  const icons = symbol && SYMBOL_ICONS[symbol]
  if (icons?.sunIcon && isDaytime(time, position))
    return <Icon icon={icons.sunIcon} size={size} color={color ?? 'sun'} />

  return <Icon icon={icons?.icon ?? Minus} size={size} color={color ?? 'textMuted'} />
}
