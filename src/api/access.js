import { contractIds, isSameContract } from '../store/contractKey';
import { obtainDeviceId } from '../store/install';
import { forgetContract, linksRecord, selectLink } from '../store/links';
import { heedSessionEnd, keychainFault, request } from './request';

// These are thunks and not RTK Query endpoints, which would keep their secrets in the store.

export const findProviders = docHash =>
  request({ method: 'POST', url: '/directory/lookup', data: { docHash } });

/** Adds or renews links, and moves to the first new contract if there is one. */
function withLinks({ active, all }, opened) {
  const renewalOf = contract =>
    opened.find(link => isSameContract(contract, link));
  const added = opened.filter(
    link => !all.some(known => isSameContract(known, link)),
  );
  return {
    active: contractIds(added[0] ?? renewalOf(active) ?? opened[0]),
    all: [...all.map(link => renewalOf(link) ?? link), ...added],
  };
}

const linkContracts =
  (contracts, document) =>
  (dispatch, getState, { tokens }) =>
    tokens.keep(
      contracts.map(contract => contract.sessionToken),
      async tokenIds => {
        const opened = contracts.map(
          ({ sessionToken, ...contract }, index) => ({
            ...contract,
            document,
            tokenId: tokenIds[index],
          }),
        );
        // A contract's next holder sees nothing that this phone saved for the last.
        const changedHands = opened.filter(
          link =>
            (selectLink(getState(), link) ?? link).accountId !== link.accountId,
        );
        await Promise.all(
          changedHands.map(link => dispatch(forgetContract(link))),
        );
        await dispatch(linksRecord.update(links => withLinks(links, opened)));
      },
    );

/** Resolves to `{error}`, or to `{incomplete}` once the contracts are linked. */
export const signIn =
  ({ document, ...credentials }) =>
  async dispatch => {
    const deviceId = await dispatch(obtainDeviceId());
    const { data, error } = await dispatch(
      request({
        method: 'POST',
        url: '/auth/sign-in',
        data: { ...credentials, deviceId },
      }),
    );
    return error
      ? { error }
      : dispatch(linkContracts(data.contracts, document)).then(
          () => ({ incomplete: data.incomplete }),
          keychainFault,
        );
  };

/** Signs in with the password alone: the expired token stands in for the document. */
export const signInAgain =
  (link, password) =>
  async (dispatch, getState, { tokens }) => {
    const outcome = await tokens
      .read(link.tokenId)
      .then(
        expiredToken =>
          expiredToken
            ? dispatch(
                signIn({ expiredToken, password, document: link.document }),
              )
            : { error: { code: 'session_revoked' } },
        keychainFault,
      );
    await dispatch(heedSessionEnd(link, outcome.error));
    return outcome;
  };
