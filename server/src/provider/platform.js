import {
  bulkhead,
  circuitBreaker,
  CircuitState,
  ConsecutiveBreaker,
  handleWhen,
} from 'cockatiel';
import { Pool } from 'undici';
import { Refusal } from '../refusal.js';
import { readAnswer, readBytes, UnusableAnswer } from './answer.js';
import { buildRequest } from './request.js';

const MAX_CONCURRENT = 64;
const MAX_QUEUED = 256;
const FAULTS_TO_OPEN = 20;
const REST_MS = 2000;
const USUAL_PATIENCE_MS = 10_000;
const USUAL_MAX_BYTES = 8 * 1024 * 1024;

/**
 * One provider's API, with its own connections, concurrency cap and circuit
 * breaker, so that a sick provider slows no other.
 */
export function connectPlatform({ providerId, apiBase, apiToken }, log) {
  const base = new URL(apiBase);
  const pool = new Pool(base.origin, { connections: MAX_CONCURRENT });
  const slots = bulkhead(MAX_CONCURRENT, MAX_QUEUED);
  const breaker = circuitBreaker(
    // A refusal, or one contract's bad data, says nothing about the platform's health.
    handleWhen(
      error => !(error instanceof Refusal || error instanceof UnusableAnswer),
    ),
    { halfOpenAfter: REST_MS, breaker: new ConsecutiveBreaker(FAULTS_TO_OPEN) },
  );

  async function exchange(call, input, signal) {
    signal.throwIfAborted();
    const { statusCode, body } = await pool.request({
      ...buildRequest(base, apiToken, call, input),
      signal,
    });
    return readAnswer(
      call,
      statusCode,
      await readBytes(body, call.maxBytes ?? USUAL_MAX_BYTES),
    );
  }

  function withinPatience({ patienceMs = USUAL_PATIENCE_MS, silence }, work) {
    const controller = new AbortController();
    return new Promise((resolve, reject) => {
      // Rejects by itself: a call that is queued or connecting does not heed the signal.
      const timer = setTimeout(() => {
        const cause = new Error(`no answer within ${patienceMs} ms`);
        controller.abort(silence ? new Refusal(silence, { cause }) : cause);
        reject(controller.signal.reason);
      }, patienceMs);
      work(controller.signal)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  return {
    /**
     * Makes a call from ./calls with `{params, query, json, form, patienceMs}`.
     * It throws one of the call's own `refusals`, or else `provider_unavailable`.
     * A call's `silence` is the refusal for a timeout that is not the platform's fault.
     */
    async call(call, input = {}) {
      if (breaker.state === CircuitState.HalfOpen) {
        throw new Refusal('provider_unavailable', {
          cause: new Error('the circuit breaker is open'),
        });
      }
      try {
        return await withinPatience(
          {
            patienceMs: input.patienceMs ?? call.patienceMs,
            silence: call.silence,
          },
          signal =>
            slots.execute(() =>
              breaker.execute(() => exchange(call, input, signal)),
            ),
        );
      } catch (cause) {
        if (cause instanceof Refusal) {
          throw cause;
        }
        if (!cause.isBrokenCircuitError) {
          log.warn(
            { providerId, call: call.path, cause: cause.message },
            'provider call failed',
          );
        }
        throw new Refusal('provider_unavailable', { cause });
      }
    },

    /** Lets the calls in flight finish. */
    retire: () => pool.close(),
    close: () => pool.destroy(),
  };
}
