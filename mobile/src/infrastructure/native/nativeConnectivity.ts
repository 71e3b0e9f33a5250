import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo'
import { AppState } from 'react-native'

export function watchNativeConnectivity(listener: (isOnline: boolean) => void): void {
  // By default NetInfo polls a Google host on iOS, and the app may contact no host but its own API.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  // isConnected is false also for a working network whose type NetInfo does not know.
  NetInfo.addEventListener(state => listener(state.type !== NetInfoStateType.none))
  // iOS reports no change that happens while the app is suspended.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') void NetInfo.refresh()
  })
}
