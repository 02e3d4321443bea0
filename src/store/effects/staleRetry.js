import { isFulfilled } from '@reduxjs/toolkit';
import { refresh } from '../../api/api';
import { backoffMs } from '../../utils/backoff';
import { isSameContract } from '../contractKey';
import { selectForeground } from '../device';
import { selectActiveLink } from '../links';

/** While the server can only give its stored copy, asks again less and less often. */
export function retryStaleAnswers({ store, listen }) {
  const waits = new Map();

  function retry(endpointName, args) {
    const state = store.getState();
    if (
      selectForeground(state) &&
      isSameContract(selectActiveLink(state), args)
    ) {
      store.dispatch(refresh(endpointName, args));
    }
  }

  listen({
    predicate: action =>
      isFulfilled(action) && action.meta.arg.type === 'query',
    effect(action) {
      const { queryCacheKey, endpointName, originalArgs } = action.meta.arg;
      const { timer, retries = 0 } = waits.get(queryCacheKey) ?? {};
      clearTimeout(timer);
      waits.delete(queryCacheKey);
      if (action.payload?.stale) {
        waits.set(queryCacheKey, {
          retries: retries + 1,
          timer: setTimeout(
            retry,
            backoffMs(retries),
            endpointName,
            originalArgs,
          ),
        });
      }
    },
  });

  return () => waits.forEach(({ timer }) => clearTimeout(timer));
}
