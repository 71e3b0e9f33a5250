import type { LucideIcon } from 'lucide-react-native'
import Anchor from 'lucide-react-native/icons/anchor'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import CloudOff from 'lucide-react-native/icons/cloud-off'

import type { UnavailableStatus } from './useTides'

export const UNAVAILABLE_ICONS: Record<UnavailableStatus, LucideIcon> = {
  noStation: Anchor,
  notDownloaded: CloudOff,
  ended: CalendarX
}
