/** Throws unless `apiUrl` is set and, in a release build, uses https. */
export function validateApiUrl(apiUrl: string | undefined, isReleaseBuild: boolean): string {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built')
  if (isReleaseBuild && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build, received "${apiUrl}"`)
  }

  return apiUrl
}
