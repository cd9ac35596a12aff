import type { Profile } from '@cropprice/core/accounts/schemas';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  profile: Profile | null;
  /** The server refused the last session, which Sign-in explains. */
  wasRefused: boolean;
  /** The role was chosen a moment ago on this device, so a farmer starts at Onboarding. */
  justJoined: boolean;
}

const initialState: SessionState = { profile: null, wasRefused: false, justJoined: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    profileReceived(state, { payload: profile }: PayloadAction<Profile>) {
      state.profile = profile;
      state.wasRefused = false;
    },
    roleChosen(state) {
      state.justJoined = true;
    },
    /** Slices that hold an account's data empty themselves on this. */
    accountClosed: (_, { payload }: PayloadAction<{ wasRefused: boolean }>) => ({
      ...initialState,
      ...payload,
    }),
  },
});

export const { profileReceived, roleChosen, accountClosed } = sessionSlice.actions;
