import { useState } from 'react';

import { toApiError } from '@/shared/api';
import { Chip } from '@/shared/components/ui';
import { selectUser, signIn, signOut, useAppDispatch, useAppSelector } from '@/store';

import { type Login, useDevResource } from './dev-api';
import { PanelSection } from './panel-section';

export function LoginSection({ apiUrl, onSignedIn }: { apiUrl: string; onSignedIn: () => void }) {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const logins = useDevResource<Login[]>(`${apiUrl}/dev/logins`);
  const [signInError, setSignInError] = useState<string>();

  async function switchUser({ email, password }: Login) {
    try {
      if (user) await dispatch(signOut());
      await dispatch(signIn({ email, password }));
      onSignedIn();
    } catch (error) {
      setSignInError(toApiError(error).message);
    }
  }

  return (
    <PanelSection title="Sign in as" error={logins.error ?? signInError}>
      {logins.value?.map((login) => (
        <Chip
          key={login.email}
          label={login.role.charAt(0).toUpperCase() + login.role.slice(1)}
          isSelected={login.email === user?.email}
          onPress={() => switchUser(login)}
        />
      ))}
    </PanelSection>
  );
}
