import {createSlice} from '@reduxjs/toolkit';
import {allDataDeleted, deviceStateLoaded} from './actions';

const SIGNED_OUT_STATE = {
  status: 'signedOut',
  token: null,
  profile: null,
  isDeletionPending: false,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState: {...SIGNED_OUT_STATE, status: 'loading'},
  reducers: {
    signedIn: (state, {payload: session}) => ({
      ...state,
      ...session,
      status: 'signedIn',
    }),
    signedOut: () => SIGNED_OUT_STATE,
    profileChanged: (state, {payload: profile}) => {
      state.profile = profile;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(deviceStateLoaded, (state, {payload}) => {
        const {session, isDeletionPending} = payload;
        return session
          ? {...session, isDeletionPending, status: 'signedIn'}
          : SIGNED_OUT_STATE;
      })
      .addCase(allDataDeleted, () => SIGNED_OUT_STATE),
  selectors: {
    selectIsSignedIn: session => session.status === 'signedIn',
  },
});

export const {profileChanged, signedIn, signedOut} = sessionSlice.actions;
export const {selectIsSignedIn} = sessionSlice.selectors;
export default sessionSlice.reducer;
