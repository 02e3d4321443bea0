import { outranks } from '@lampejo/domain/freshness';
import { LRUCache } from 'lru-cache';
import { batched } from '../database/batched.js';
import { Copy, toBody } from './copy.js';
import {
  readCopies,
  readVersions,
  saveCopy,
  touchCopies,
} from './copy-table.js';

// Reads rewrite an unchanged copy's date at most this often.
const TOUCH_EVERY_MS = 60_000;
const REMEMBERED_BYTES = 32 * 1024 * 1024;

const keyOf = ({ name }, { linkId }) => `${name}:${linkId}`;

/**
 * Reads through to the provider and keeps the last good answer. Each method gives
 * a Copy. A resource has:
 * - `name`
 * - `fetch(context, link, knownFingerprint)`, which resolves to `{value, fingerprint?}`,
 *   or to null if the provider's answer has the `await knownFingerprint()`
 * - perhaps `onChange(context, tx, link, before, after)`
 */
export function createStoredCopies(context) {
  const { db, clock, metrics } = context;
  const inFlight = new Map();
  const versionOf = batched(wanted => readVersions(db, wanted));
  const copyOf = batched(wanted => readCopies(db, wanted));
  const touch = batched(touches => touchCopies(db, touches));
  // Saves work and decides nothing: the database's digest says whether a body is current.
  const bodies = new LRUCache({
    maxSize: REMEMBERED_BYTES,
    // A small Buffer holds on to the whole block that it was cut from.
    sizeCalculation: ({ json }) => json.buffer.byteLength,
  });

  async function load(resource, link) {
    const copy = await copyOf([resource, link]);
    bodies.set(keyOf(resource, link), copy?.body);
    return copy;
  }

  /** The stored copy alone, or null. */
  async function stored(resource, link) {
    const body = bodies.get(keyOf(resource, link));
    const version = body && (await versionOf([resource, link]));
    return version && version.digest === body.digest
      ? new Copy(body, version.fetchedAt, true)
      : load(resource, link);
  }

  async function fetchBody(resource, link) {
    const key = keyOf(resource, link);
    let body;
    const changed = await resource.fetch(context, link, async () => {
      body = bodies.get(key) ?? (await load(resource, link))?.body;
      return body?.fingerprint;
    });
    if (changed) {
      body = toBody(changed);
      bodies.set(key, body);
    }
    return body;
  }

  /** Asks the provider in a call of its own, and fails if the provider does. */
  async function refresh(resource, link, touchAfterMs = 0) {
    const fetchedAt = clock.now();
    const copy = new Copy(await fetchBody(resource, link), fetchedAt, false);

    const version = await versionOf([resource, link]);
    if (version.digest !== copy.body.digest) {
      return saveCopy(context, resource, link, copy);
    }
    if (
      Math.abs(fetchedAt - version.fetchedAt) >= touchAfterMs &&
      !outranks(version, copy)
    ) {
      await touch([resource, link, copy]);
    }
    return copy;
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
