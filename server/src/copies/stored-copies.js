import { hash } from 'node:crypto';
import { outranks } from '@lampejo/domain/freshness';
import { LRUCache } from 'lru-cache';
import { batched } from '../database/batched.js';
import { readCopy, readVersions, saveCopy, touchCopy } from './copy-table.js';

// Reads rewrite an unchanged copy's date at most this often.
const TOUCH_EVERY_MS = 60_000;
// Counted as JSON. With the answers that they came from, they take about five times that.
const REMEMBERED_BYTES = 32 * 1024 * 1024;

const keyOf = ({ name }, { linkId }) => `${name}:${linkId}`;

/**
 * Reads through to the provider and keeps the last good answer. Each method gives
 * `{value, fetchedAt, stale}`, and values are shared, so never change one. A resource has:
 * - `name`
 * - `fetch(context, link, last)`, which may return the `last` value itself if nothing changed
 * - perhaps `onChange(context, tx, link, before, after)`
 */
export function createStoredCopies(context) {
  const { db, clock, metrics } = context;
  const inFlight = new Map();
  const versionOf = batched(wanted => readVersions(db, wanted));
  // Saves work and decides nothing: the database's digest says whether an entry is current.
  const memory = new LRUCache({ maxSize: REMEMBERED_BYTES });

  function remember(key, value) {
    const body = JSON.stringify(value);
    const entry = { value, digest: hash('sha256', body, 'base64url') };
    memory.set(key, entry, { size: body.length });
    return entry;
  }

  /** The stored copy alone, or undefined. */
  async function stored(resource, link) {
    const key = keyOf(resource, link);
    const last = memory.get(key);
    const version = last && (await versionOf([resource, link]));
    if (version && version.digest === last.digest) {
      return { value: last.value, fetchedAt: version.fetchedAt, stale: true };
    }
    const copy = await readCopy(db, resource, link);
    return (
      copy && {
        value: remember(key, copy.value).value,
        fetchedAt: copy.fetchedAt,
        stale: true,
      }
    );
  }

  /** Asks the provider in a call of its own, and fails if the provider does. */
  async function refresh(resource, link, touchAfterMs = 0) {
    const key = keyOf(resource, link);
    const last = memory.get(key);
    const fetchedAt = clock.now();
    const value = await resource.fetch(context, link, last?.value);
    const { digest } = value === last?.value ? last : remember(key, value);

    const version = await versionOf([resource, link]);
    if (version.digest !== digest) {
      const newest = await saveCopy(context, resource, link, {
        value,
        digest,
        fetchedAt,
      });
      return { ...newest, stale: false };
    }
    if (
      Math.abs(fetchedAt - version.fetchedAt) >= touchAfterMs &&
      !outranks(version, { fetchedAt })
    ) {
      await touchCopy(db, resource, link, { digest, fetchedAt });
    }
    return { value, fetchedAt, stale: false };
  }

  async function refreshOrStored(resource, link) {
    try {
      return await refresh(resource, link, TOUCH_EVERY_MS);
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
    } finally {
      inFlight.delete(keyOf(resource, link));
    }
  }

  /** The provider's answer, else the stored copy. Concurrent reads share one call. */
  function read(resource, link) {
    const key = keyOf(resource, link);
    if (!inFlight.has(key)) {
      inFlight.set(key, refreshOrStored(resource, link));
    }
    return inFlight.get(key);
  }

  return { read, refresh, stored };
}
