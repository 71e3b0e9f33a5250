import { Platform } from 'react-native'

/** Defines the tests only on the preset of `platform`. */
export function describeOnPlatform(platform, name, defineTests) {
  if (Platform.OS === platform) describe(name, defineTests)
}
