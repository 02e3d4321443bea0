import { outranks } from '@lampejo/domain/freshness';
import { contractFolder } from '../store/contractKey';
import { cannotSaveChanged } from '../store/device';
import { selectLink } from '../store/links';
import { api } from './api';

export const isSavedAnswer = key => key.split('/')[2] === 'answers';

function newerOf(known, answer) {
  if (!answer.fetchedAt) {
    return { ...answer, fetchedAt: new Date().toISOString() };
  }
  return known && outranks(known, answer)
    ? { ...known, stale: answer.stale }
    : answer;
}

/**
 * The definition of a GET whose answer is saved on the phone and is back in the
 * cache at the next launch. Its data always has a `fetchedAt`.
 */
export const savedQuery = urlOf => ({
  keepUnusedDataFor: Infinity,

  async queryFn(
    arg,
    { endpoint: endpointName, dispatch, getState, extra },
    options,
    baseQuery,
  ) {
    const url = urlOf(arg);
    const holder = () => selectLink(getState(), arg)?.accountId;
    const askedBy = holder();
    const { data, error } = await baseQuery({ contract: arg, url });
    if (error || holder() !== askedBy) {
      return { error: error ?? { code: 'session_revoked' } };
    }

    const value = newerOf(
      api.endpoints[endpointName].select(arg)(getState()).data,
      data,
    );
    await extra.archive
      .write(`${contractFolder(arg)}answers${url}`, {
        endpointName,
        arg,
        value,
      })
      .catch(() => dispatch(cannotSaveChanged(true)));
    return { data: value };
  },
});
