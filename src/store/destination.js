import { createSlice } from '@reduxjs/toolkit';
import { contractForgotten, contractIds, isSameContract } from './contractKey';
import { selectLink } from './links';

const slice = createSlice({
  name: 'destination',
  initialState: null,
  reducers: { destinationSet: (previous, { payload }) => payload },
  extraReducers: builder =>
    builder.addCase(contractForgotten, (destination, { payload }) =>
      isSameContract(destination?.contract, payload) ? null : destination,
    ),
});

export const destinationReducer = slice.reducer;
export const selectDestination = state => state.destination;
export const destinationCleared = () => slice.actions.destinationSet(null);

/** Opens a screen under a contract from outside React, as soon as there are screens. */
export const openScreen = (contract, name, params) => (dispatch, getState) => {
  if (selectLink(getState(), contract)) {
    dispatch(
      slice.actions.destinationSet({
        contract: contractIds(contract),
        name,
        params,
      }),
    );
  }
};
