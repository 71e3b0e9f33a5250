import NetInfo from '@react-native-community/netinfo'

export function watchNativeConnectivity(listener: (isOnline: boolean) => void): void {
  // By default NetInfo polls a Google host on iOS, and the app may contact no host but its own API.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  NetInfo.addEventListener(state => listener(state.isConnected !== false))
}
