import type { Profile } from '@cropprice/core/accounts/schemas';
import { configureStore } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';
import { syncSlice } from './sync/slice';

export const store = configureStore({
  reducer: {
    session: sessionSlice.reducer,
    preferences: preferencesSlice.reducer,
    sync: syncSlice.reducer,
  },
  // These development checks walk every stored sale on every action.
  middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
});

export type AppState = ReturnType<typeof store.getState>;
export const useAppSelector = useSelector.withTypes<AppState>();

export const currentAccountId = () => store.getState().session.profile?.id;

/** For screens behind sign-in. One that is closing on sign-out keeps the profile it opened with. */
export function useProfile(): Profile {
  const current = useAppSelector((state) => state.session.profile);
  const [first] = useState(current);
  const profile = current ?? first;
  if (!profile) throw new Error('Nobody is signed in');
  return profile;
}
