import {
  BrokenCircuitError,
  bulkhead,
  circuitBreaker,
  CircuitState,
  ConsecutiveBreaker,
  handleWhen,
} from 'cockatiel';
import { Pool } from 'undici';
import { causeOf, Refusal } from '../refusal.js';
import { readAnswer, UnusableAnswer } from './answer.js';
import { buildRequest } from './request.js';

const MAX_CONCURRENT = 64;
const MAX_ROUTER_CALLS = 32;
const MAX_QUEUED = 256;
const FAULTS_TO_OPEN = 20;
const REST_MS = 2000;
const USUAL_PATIENCE_MS = 10_000;

// Made once: during an outage, a stack trace for each request is much of the work.
const CIRCUIT_OPEN = new BrokenCircuitError();

function withinPatience(patienceMs, silence, work) {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    // Rejects by itself: a call that is queued or connecting does not heed the signal.
    const timer = setTimeout(() => {
      const cause = new Error(`no whole answer within ${patienceMs} ms`);
      controller.abort(silence ? new Refusal(silence, { cause }) : cause);
      reject(controller.signal.reason);
    }, patienceMs);
    work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * One provider's API, with its own connections, concurrency cap and circuit
 * breaker, so that a sick provider slows no other.
 */
export function connectPlatform(
  { providerId, apiBase, apiToken },
  { log, metrics },
) {
  const base = new URL(apiBase);
  const pool = new Pool(base.origin, {
    connections: MAX_CONCURRENT + MAX_ROUTER_CALLS,
  });
  const slots = bulkhead(MAX_CONCURRENT, MAX_QUEUED);
  const routerSlots = bulkhead(MAX_ROUTER_CALLS, MAX_QUEUED);
  const breaker = circuitBreaker(
    // A refusal, or one contract's bad data, says nothing about the platform's health.
    handleWhen(
      error => !(error instanceof Refusal || error instanceof UnusableAnswer),
    ),
    { halfOpenAfter: REST_MS, breaker: new ConsecutiveBreaker(FAULTS_TO_OPEN) },
  );

  let restsUntil = 0;
  breaker.onBreak(() => (restsUntil = Date.now() + REST_MS));

  async function exchange(call, input, signal) {
    signal.throwIfAborted();
    const request = buildRequest(base, apiToken, call, input);
    return readAnswer(
      call,
      await pool.request({ ...request, signal }),
      input.isKnown,
    );
  }

  function send(call, input) {
    // While the provider rests, or one call tests it, the others get their stored copies at once.
    if (Date.now() < restsUntil || breaker.state === CircuitState.HalfOpen) {
      throw CIRCUIT_OPEN;
    }
    const patienceMs = input.patienceMs ?? call.patienceMs ?? USUAL_PATIENCE_MS;
    return withinPatience(patienceMs, call.silence, signal => {
      const attempt = () => exchange(call, input, signal);
      // An outage silences many routers at once, and bills must not queue behind them.
      return call.reachesRouter
        ? routerSlots.execute(attempt)
        : slots.execute(() => breaker.execute(attempt));
    });
  }

  /** Logs why a call failed, and returns the refusal to answer with. */
  function failure(call, cause) {
    if (!cause.isBrokenCircuitError) {
      log.warn(
        { providerId, call: call.path, cause: causeOf(cause) },
        'provider call failed',
      );
    }
    return new Refusal('provider_unavailable', { cause });
  }

  return {
    /**
     * Makes a call from ./calls with `{params, query, json, form, patienceMs, isKnown}`.
     * It throws one of the call's own `refusals`, or else `provider_unavailable`.
     * A call's `silence` is the refusal for a timeout that is not the platform's fault.
     */
    async call(call, input = {}) {
      const finish = metrics.providerCallSeconds.startTimer({
        provider: providerId,
      });
      try {
        const answer = await send(call, input);
        finish({ outcome: 'ok' });
        return answer;
      } catch (error) {
        const refused = error instanceof Refusal;
        finish({ outcome: refused ? 'refused' : 'failed' });
        throw refused ? error : failure(call, error);
      }
    },

    failure,
    isUp: () => breaker.state === CircuitState.Closed,

    /** Lets the calls in flight finish. */
    retire: () => pool.close(),
    close: () => pool.destroy(),
  };
}
