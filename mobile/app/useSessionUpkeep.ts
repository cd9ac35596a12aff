import type { Profile } from '@cropprice/core/accounts/schemas';
import { useEffect } from 'react';
import { api } from '@/services/api';
import { useIsOnline } from '@/services/connection';
import { onLiveTopic, openLiveStream } from '@/services/live';
import { receiveProfile, settleSignOut } from '@/services/session';

/** Signed in, keeps the live stream open and the profile fresh; signed out, tells the server so. */
export function useSessionUpkeep(profile: Profile | null): void {
  const online = useIsOnline();
  const accountId = profile?.id;
  const role = profile?.role;

  useEffect(() => {
    if (online && !accountId) void settleSignOut();
  }, [online, accountId]);

  useEffect(() => (accountId && role ? openLiveStream(accountId) : undefined), [accountId, role]);

  useEffect(
    // A read that fails is made again when the stream reopens.
    () =>
      onLiveTopic(
        'profile',
        () => void api.get<Profile>('/profile').then(receiveProfile, () => undefined),
      ),
    [],
  );
}
