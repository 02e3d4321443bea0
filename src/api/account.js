import { forgetDeviceId } from '../store/install';
import { selectLinks, unlinkContracts } from '../store/links';
import { keychainFault, request } from './request';

/**
 * Asks for the erasure of the contract holder's data, and then signs this phone
 * out of everything. The server picks the holder's own among the other tokens.
 */
export const requestDeletion =
  contract =>
  async (dispatch, getState, { tokens }) => {
    const links = selectLinks(getState());
    const outcome = await Promise.all(
      links.map(link => tokens.read(link.tokenId)),
    ).then(
      held =>
        dispatch(
          request({
            contract,
            method: 'POST',
            url: '/account/deletion',
            data: { alsoTokens: held.filter(Boolean) },
          }),
        ),
      keychainFault,
    );
    if (!outcome.error) {
      await dispatch(unlinkContracts(links));
      await dispatch(forgetDeviceId());
    }
    return outcome;
  };
