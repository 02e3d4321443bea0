import { createAction } from '@reduxjs/toolkit';

// Safe in a storage key, a file path and a file URL, even where case is ignored.
export const pathSafe = text =>
  text.replace(/[^a-z\d-]/g, character => `_${character.charCodeAt(0)}_`);

/** Contract ids are unique only within a provider, so every key holds both. */
export const contractKey = ({ providerId, contractId }) =>
  `${pathSafe(providerId)}.${pathSafe(contractId)}`;

export const contractIds = ({ providerId, contractId }) => ({
  providerId,
  contractId,
});

export const isSameContract = (one, other) =>
  one?.providerId === other.providerId && one.contractId === other.contractId;

/** Where all of a contract's saved entries and files live. */
export const contractFolder = contract => `contracts/${contractKey(contract)}/`;

/** Tells every slice to drop what it holds for a contract. */
export const contractForgotten = createAction('contractForgotten');
