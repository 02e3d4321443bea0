import { hash } from 'node:crypto';
import { readCopy, readVersion, saveCopy, touchCopy } from './copy-table.js';

// An unchanged copy has its date rewritten at most this often.
const TOUCH_EVERY_MS = 60_000;

/**
 * Reads through to the provider and keeps the last good answer. A resource is
 * `{name, fetch(context, link), onChange?(context, tx, link, before, after)}`,
 * and each method gives `{value, fetchedAt, stale}`.
 */
export function createStoredCopies(context) {
  const { db, clock, metrics } = context;
  const inFlight = new Map();

  /** The stored copy alone, or undefined. */
  async function stored(resource, link) {
    const copy = await readCopy(db, resource, link);
    return copy && { ...copy, stale: true };
  }

  /** Asks the provider in a call of its own, and fails if the provider does. */
  async function refresh(resource, link) {
    const fetchedAt = clock.now();
    const value = await resource.fetch(context, link);
    const body = JSON.stringify(value);
    const digest = hash('sha256', body, 'base64url');

    const known = await readVersion(db, resource, link);
    if (known?.digest !== digest) {
      const newest = await saveCopy(context, resource, link, {
        value,
        body,
        digest,
        fetchedAt,
      });
      return { ...newest, stale: false };
    }
    if (fetchedAt - known.fetchedAt >= TOUCH_EVERY_MS) {
      await touchCopy(db, resource, link, { digest, fetchedAt });
    }
    return { value, fetchedAt, stale: false };
  }

  async function refreshOrStored(resource, link) {
    try {
      return await refresh(resource, link);
    } catch (error) {
      const copy =
        error.code === 'provider_unavailable' && (await stored(resource, link));
      if (!copy) {
        throw error;
      }
      metrics.staleAnswers.inc({
        provider: link.providerId,
        resource: resource.name,
      });
      return copy;
    }
  }

  /** The provider's answer, else the stored copy. Concurrent reads share one call. */
  function read(resource, link) {
    const key = `${resource.name}:${link.linkId}`;
    if (!inFlight.has(key)) {
      inFlight.set(
        key,
        refreshOrStored(resource, link).finally(() => inFlight.delete(key)),
      );
    }
    return inFlight.get(key);
  }

  return { read, refresh, stored };
}
