import { createSlice } from '@reduxjs/toolkit';
import { selectLink, switchContract } from './links';

const slice = createSlice({
  name: 'destination',
  initialState: null,
  reducers: { destinationSet: (previous, { payload }) => payload },
});

export const destinationReducer = slice.reducer;
export const selectDestination = state => state.destination;
export const destinationReached = () => slice.actions.destinationSet(null);

/** Opens a screen under a contract from outside React, as soon as there are screens. */
export const openScreen = (contract, name, params) => (dispatch, getState) => {
  if (selectLink(getState(), contract)) {
    dispatch(switchContract(contract));
    dispatch(slice.actions.destinationSet({ name, params }));
  }
};
