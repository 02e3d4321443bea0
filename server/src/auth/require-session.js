import { batched } from '../database/batched.js';
import { Refusal } from '../refusal.js';
import { findSessions, isDueForRenewal, renewSession } from './sessions.js';

export const bearerToken = request =>
  /^Bearer +(\S{1,200})$/i.exec(request.headers.authorization)?.[1] ?? '';

/**
 * A hook that sets `request.session`, which names the contract and its link.
 * A route with `config.allowExpired` also takes a token that has expired.
 */
export function requireSession({ db, clock }) {
  const findSession = batched(tokens => findSessions(db, tokens));

  return async (request, reply) => {
    const session = await findSession(bearerToken(request));
    const now = clock.now();
    if (!session) {
      throw new Refusal('session_revoked');
    }
    const expired = session.expiresAt <= now;
    if (expired && !request.routeOptions.config.allowExpired) {
      throw new Refusal('session_expired');
    }
    if (!expired && isDueForRenewal(session, now)) {
      await renewSession(db, session, now);
    }
    // The phone's HTTP cache would outlive a sign-out.
    reply.header('cache-control', 'no-store');
    request.session = session;
  };
}
