import { isBlocked } from '@lampejo/domain/contracts';
import { outranks } from '@lampejo/domain/freshness';
import {
  contractFolder,
  contractForgotten,
  contractIds,
  contractKey,
  isSameContract,
} from './contractKey';
import { deviceRecord } from './records';

/**
 * The contracts signed in on this phone. A link is the server's description of
 * the contract, with `document` (kind and last four), `tokenId` and `expired`.
 */
export const linksRecord = deviceRecord('links', { active: null, all: [] });

export const selectLinks = state => linksRecord.select(state).all;

export const selectLink = (state, contract) =>
  selectLinks(state).find(link => isSameContract(contract, link));

export const selectActiveLink = state =>
  selectLink(state, linksRecord.select(state).active) ?? selectLinks(state)[0];

/** Changes with the active contract or its holder, and not with a new token. */
export function selectActiveKey(state) {
  const link = selectActiveLink(state);
  return link && `${contractKey(link)}:${link.accountId}`;
}

/** One text that changes with every sign-in and sign-out. */
export const selectSignIns = state =>
  selectLinks(state)
    .map(link => link.tokenId)
    .join();

export const switchContract = contract =>
  linksRecord.update(links => ({ ...links, active: contractIds(contract) }));

const changeLink = (contract, change) =>
  linksRecord.update(links => ({
    ...links,
    all: links.all.map(link =>
      isSameContract(link, contract) ? change(link) : link,
    ),
  }));

export const expireLink = contract =>
  changeLink(contract, link => ({ ...link, expired: true }));

/** Takes the server's description, unless the phone already has a newer one. */
export const describeLink = described =>
  changeLink(described, link => {
    if (outranks(link, described)) {
      return link;
    }
    const restored = isBlocked(link) && described.state === 'active';
    return {
      ...link,
      ...described,
      restoredAt: restored ? described.fetchedAt : link.restoredAt,
    };
  });

/** Drops contracts with all that the phone holds for them. Their tokens are then handed back. */
export const unlinkContracts = contracts => async dispatch => {
  const isLeaving = link =>
    contracts.some(contract => isSameContract(link, contract));
  const unlinked = dispatch(
    linksRecord.update(({ active, all }) => ({
      active: isLeaving(active) ? null : active,
      all: all.filter(link => !isLeaving(link)),
    })),
  );
  await Promise.all([
    unlinked,
    ...contracts.map(contract => dispatch(forgetContract(contract))),
  ]);
};

/** Removes a contract's saved lists, records and files. */
export const forgetContract = contract => dispatch => {
  dispatch(contractForgotten(contractIds(contract)));
  return dispatch(removeFolder(contractFolder(contract)));
};

/** What cannot be removed now is found again, and removed, at the next launch. */
export const removeFolder =
  folder =>
  (dispatch, getState, { archive, services }) =>
    services.files
      .remove(folder)
      .then(() => archive.removeFolder(folder))
      .catch(() => {});
