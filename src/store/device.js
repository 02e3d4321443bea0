import { billingDay } from '@lampejo/domain/dates';
import { createSlice } from '@reduxjs/toolkit';

const setting =
  field =>
  (device, { payload }) => {
    device[field] = payload;
  };

const slice = createSlice({
  name: 'device',
  initialState: () => ({
    savedData: 'reading',
    cannotSave: false,
    revokingProvider: null,
    foreground: false,
    // Judged by our own requests: a suspended line reaches us but not the internet.
    offline: false,
    networkType: 'unknown',
    today: billingDay(Date.now()),
  }),
  reducers: {
    savedDataChanged: setting('savedData'),
    foregroundChanged: setting('foreground'),
    offlineChanged: setting('offline'),
    networkTypeChanged: setting('networkType'),
    revokingProviderChanged: setting('revokingProvider'),
    dayChanged: setting('today'),
    cannotSaveChanged: setting('cannotSave'),
  },
  selectors: {
    /** 'reading', 'ready' or 'unreadable'. */
    selectSavedData: device => device.savedData,
    selectCannotSave: device => device.cannotSave,
    /** The provider's name, from losing a contract there until the subscriber has been told. */
    selectRevokingProvider: device => device.revokingProvider,
    selectForeground: device => device.foreground,
    selectOffline: device => device.offline,
    selectNetworkType: device => device.networkType,
    selectToday: device => device.today,
  },
});

export const deviceReducer = slice.reducer;
export const {
  savedDataChanged,
  foregroundChanged,
  offlineChanged,
  networkTypeChanged,
  dayChanged,
  cannotSaveChanged,
  revokingProviderChanged,
} = slice.actions;
export const {
  selectSavedData,
  selectCannotSave,
  selectForeground,
  selectOffline,
  selectNetworkType,
  selectToday,
  selectRevokingProvider,
} = slice.selectors;
