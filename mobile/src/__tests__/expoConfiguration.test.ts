import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { dependencies } from '../../package.json'

const PROJECT_DIRECTORY = path.join(__dirname, '../..')

/** Runs every config plugin, and returns the resulting Android manifest and Info.plist. */
function resolveConfiguration() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  })
  const { android, ios } = JSON.parse(output)._internal.modResults

  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist, entitlements: ios.entitlements }
}

function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map(name => path.join(PROJECT_DIRECTORY, '../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(manifestPath => existsSync(manifestPath))
    .flatMap(manifestPath => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)
    ])
    .map(match => match[1])
}

/** Applies the rule of Gradle's manifest merger: the union of all manifests, without the removed entries. */
function listMergedPermissions(manifest) {
  const permissions = new Set(listLibraryPermissions())
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name'])
    else permissions.add(attributes['android:name'])
  }

  return [...permissions].sort()
}

const { manifest, infoPlist, entitlements } = resolveConfiguration()

describe('the Android manifest', () => {
  it('has only the permissions that the app uses', () => {
    expect(listMergedPermissions(manifest)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK'
    ])
  })

  it('turns backup and device transfer off', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules'
    })
  })
})

describe('the iOS configuration', () => {
  it('has no usage description for background location or Face ID', () => {
    expect(
      Object.keys(infoPlist)
        .filter(key => key.endsWith('UsageDescription'))
        .sort()
    ).toEqual([
      // expo-dev-client removes this one from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Never requested. App Store Connect requires it because expo-location links CoreMotion.
      'NSMotionUsageDescription'
    ])
  })

  it('allows the background task and no background location', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'processing'])
  })

  it('refuses unencrypted connections to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true })
  })

  it('has no push or iCloud entitlement', () => {
    expect(entitlements).toEqual({})
  })
})

describe('the source of the app', () => {
  it('uses no share sheet, clipboard or selectable text', () => {
    const sourceDirectory = path.join(PROJECT_DIRECTORY, 'src')
    const matchingFiles = readdirSync(sourceDirectory, { recursive: true })
      .filter(file => /\.tsx?$/.test(file) && !/__tests__|locales/.test(file))
      .filter(file =>
        /\bShare\.|expo-sharing|\bClipboard\b|[-/]clipboard'|\bselectable\b/.test(
          readFileSync(path.join(sourceDirectory, file), 'utf8')
        )
      )

    expect(matchingFiles).toEqual([])
  })
})
