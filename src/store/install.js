import uuid from 'react-native-uuid';
import { deviceRecord } from './records';

const deviceIdRecord = deviceRecord('deviceId', null);

/** A random id for this install, made on first use. */
export const obtainDeviceId = () => async (dispatch, getState) => {
  await dispatch(deviceIdRecord.update(deviceId => deviceId ?? uuid.v4()));
  return deviceIdRecord.select(getState());
};

export const forgetDeviceId = () => deviceIdRecord.update(() => null);
