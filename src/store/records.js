import { createSlice } from '@reduxjs/toolkit';
import { contractFolder, contractForgotten } from './contractKey';
import { cannotSaveChanged } from './device';

const slice = createSlice({
  name: 'records',
  initialState: {},
  reducers: {
    recordsSet: (records, { payload }) => ({ ...records, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(contractForgotten, (records, { payload }) => {
      Object.keys(records)
        .filter(key => key.startsWith(contractFolder(payload)))
        .forEach(key => delete records[key]);
    }),
});

export const recordsReducer = slice.reducer;
export const { recordsSet } = slice.actions;

/**
 * A value kept in the store and on the phone. `update(change)` is a thunk that
 * applies at once and resolves to whether the phone saved it.
 */
export function recordAt(key, initial) {
  const select = state => state.records[key] ?? initial;

  const update =
    change =>
    async (dispatch, getState, { archive }) => {
      const before = select(getState());
      const value = change(before);
      if (value === before) {
        return true;
      }
      dispatch(recordsSet({ [key]: value }));
      // What could not be read may be readable next launch, so it is never overwritten.
      const saved =
        archive.faultOf(key) !== 'unread' &&
        (await archive.write(key, value).then(
          () => true,
          () => false,
        ));
      dispatch(cannotSaveChanged(!saved));
      return saved;
    };

  return { key, select, update };
}

/** A record about this install. It must hold nothing about a subscriber after sign-out. */
export const deviceRecord = (name, initial) =>
  recordAt(`device/${name}`, initial);
