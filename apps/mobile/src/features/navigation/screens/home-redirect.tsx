import { Redirect } from 'expo-router';

import { ACCESS, useCanAccess } from '../lib/access';

export function HomeRedirect() {
  const canAccess = useCanAccess();
  if (!canAccess(ACCESS.signedIn)) return <Redirect href="/sign-in" />;
  return <Redirect href={canAccess(ACCESS.lounge) ? '/desk' : '/select-lounge'} />;
}
