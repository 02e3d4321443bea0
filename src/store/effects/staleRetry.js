import { isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';
import { refresh } from '../../api/api';
import { isNoAnswer } from '../../api/http';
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
      (isFulfilled(action) || isRejectedWithValue(action)) &&
      action.meta.arg.type === 'query',
    effect(action) {
      const { queryCacheKey, endpointName, originalArgs } = action.meta.arg;
      const { timer, retries = 0 } = waits.get(queryCacheKey) ?? {};
      clearTimeout(timer);
      waits.delete(queryCacheKey);
      // A retry that got no answer leaves the list as stale as it was.
      if (action.payload?.stale || (timer && isNoAnswer(action.payload))) {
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
