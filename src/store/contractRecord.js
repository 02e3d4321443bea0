import { contractFolder } from './contractKey';
import { selectLink } from './links';
import { recordAt } from './records';

/** A record kept for each contract, and removed along with it. */
export function contractRecord(name, initial) {
  const recordOf = contract =>
    recordAt(contractFolder(contract) + name, initial);
  return {
    select: (state, contract) => recordOf(contract).select(state),
    // A reply that lands after sign-out must leave nothing behind.
    update: (contract, change) => async (dispatch, getState) =>
      Boolean(selectLink(getState(), contract)) &&
      dispatch(recordOf(contract).update(change)),
  };
}
