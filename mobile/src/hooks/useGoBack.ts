import { useRouter } from 'expo-router'

/** A screen opened by a link or a notification has no previous screen, and returns to Home. */
export function useGoBack(): () => void {
  const router = useRouter()

  return () => (router.canGoBack() ? router.back() : router.replace('/'))
}
