import { type Href, useRouter, useSegments } from 'expo-router';

/** Returns a function that opens a tab and closes any screens pushed above the tabs. */
export function useOpenTab(): (href: Href) => void {
  const router = useRouter();
  const segments: string[] = useSegments();
  return (href) => {
    if (segments.includes('(tabs)')) router.navigate(href);
    else router.dismissTo(href);
  };
}
