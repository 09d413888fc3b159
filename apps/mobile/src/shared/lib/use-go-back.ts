import { type Href, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that goes back, or to `fallbackHref` when a deep link left no history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  }, [router, fallbackHref]);
}
