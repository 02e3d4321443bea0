import { offlineChanged, revokingProviderChanged } from '../store/device';
import { expireLink, selectLink, unlinkContracts } from '../store/links';

export const keychainFault = () => ({ error: { code: 'keychain' } });

const call =
  config =>
  async (dispatch, getState, { send }) => {
    const outcome = await send(config);
    const code = outcome.error?.code;
    if (code !== 'timeout' && code !== 'cancelled') {
      dispatch(offlineChanged(code === 'offline'));
    }
    return outcome;
  };

/** The one 401 handler. */
export const heedSessionEnd = (link, error) => async (dispatch, getState) => {
  // A late refusal of a token that was since replaced says nothing about the new one.
  if (selectLink(getState(), link)?.tokenId !== link.tokenId) {
    return;
  }
  if (error?.code === 'session_expired') {
    await dispatch(expireLink(link));
  } else if (error?.code === 'session_revoked') {
    await dispatch(unlinkContracts([link]));
    dispatch(revokingProviderChanged(link.provider.name));
  }
};

/** Calls the server, with the token of `contract` if one is given. Resolves to `{data}` or `{error}`. */
export const request =
  ({ contract, ...config }) =>
  async (dispatch, getState, { tokens }) => {
    if (!contract) {
      return dispatch(call(config));
    }
    const link = selectLink(getState(), contract);
    if (!link) {
      return { error: { code: 'session_revoked' } };
    }
    const outcome = await tokens
      .read(link.tokenId)
      .then(token => dispatch(call({ ...config, token })), keychainFault);
    await dispatch(heedSessionEnd(link, outcome.error));
    return outcome;
  };
