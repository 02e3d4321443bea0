import { NOTICE_CATEGORIES } from '@lampejo/domain/notices';
import { request } from '../api/request';
import { contractRecord } from './contractRecord';
import { obtainDeviceId } from './install';
import { selectLinks } from './links';
import { deviceRecord } from './records';

/** Which kinds of notification this phone wants, for all its contracts. */
export const categoriesRecord = deviceRecord(
  'noticeCategories',
  Object.fromEntries(NOTICE_CATEGORIES.map(category => [category, true])),
);

/** What the server was last known to hold, so that only a difference costs a call. */
const registeredRecord = contractRecord('pushRegistration', null);

const registerContract = (link, data) => async (dispatch, getState) => {
  const wanted = JSON.stringify([link.tokenId, data]);
  if (registeredRecord.select(getState(), link) === wanted) {
    return;
  }
  // A call that fails may still have arrived.
  await dispatch(registeredRecord.update(link, () => null));
  const { error } = await dispatch(
    request({ contract: link, method: 'POST', url: '/push/register', data }),
  );
  if (error && error.status !== 401) {
    throw error;
  }
  await dispatch(registeredRecord.update(link, () => wanted));
};

/** Brings the server's registrations in line with this phone. Resolves to `{error}` if it could not. */
export const registerContracts = push => async (dispatch, getState) => {
  const links = selectLinks(getState()).filter(link => !link.expired);
  if (links.length === 0) {
    return {};
  }
  try {
    const deviceId = await dispatch(obtainDeviceId());
    const pushToken = await push.register(deviceId);
    const categories = categoriesRecord.select(getState());
    for (const link of links) {
      await dispatch(
        registerContract(link, { deviceId, pushToken, categories }),
      );
    }
    return {};
  } catch (error) {
    if (error.code === 'not_found') {
      await push.unregister();
    }
    return { error };
  }
};

/** Switches a category at once, and back again if the server cannot be told. Resolves to `{error}`. */
export const setCategory =
  (category, enabled) =>
  async (dispatch, getState, { registerForPush }) => {
    const set = value =>
      dispatch(
        categoriesRecord.update(categories => ({
          ...categories,
          [category]: value,
        })),
      );
    await set(enabled);
    const outcome = await registerForPush();
    if (outcome.error) {
      await set(!enabled);
      registerForPush();
    }
    return outcome;
  };
