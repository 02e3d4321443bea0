import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { contractForgotten, isSameContract } from './contractKey';
import { destinationReducer } from './destination';
import { deviceReducer } from './device';
import { recordsReducer } from './records';

function forgetAnswers({ payload: contract }, { dispatch, getState }) {
  Object.values(getState().api.queries)
    .filter(({ originalArgs }) => isSameContract(originalArgs, contract))
    .forEach(({ endpointName, originalArgs }) =>
      dispatch(api.util.removeQueryData(endpointName, originalArgs)),
    );
}

/** `tools` reach every thunk and endpoint as their extra argument. */
export function createStore(tools) {
  const listeners = createListenerMiddleware({ extra: tools });
  const store = configureStore({
    reducer: {
      api: api.reducer,
      destination: destinationReducer,
      device: deviceReducer,
      records: recordsReducer,
    },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: tools },
        // These walk every saved list on every action, which makes debug builds crawl.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // The default waits for a frame, and none is drawn in the background.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });

  listeners.startListening({
    actionCreator: contractForgotten,
    effect: forgetAnswers,
  });

  return {
    store,
    listen: listeners.startListening,

    stop() {
      listeners.clearListeners();
      store.dispatch(api.util.resetApiState());
    },

    /** Calls `onChange(value, previous)` whenever the selected value changes. */
    watch: (select, onChange) =>
      listeners.startListening({
        predicate: (action, state, before) => select(state) !== select(before),
        effect: (action, { getState, getOriginalState }) =>
          onChange(select(getState()), select(getOriginalState())),
      }),
  };
}
