import { checkEntries } from './check-entries.js';
import { DIRECTORY_CHANNEL } from './directory.js';

const saveEntry = (tx, secrets, entry) =>
  tx.query(
    `INSERT INTO providers (provider_id, name, logo_url, api_base, supports_network_config,
       sealed_api_token, sealed_webhook_secret, speed_test, support_phone, payee_name, enabled)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (provider_id) DO UPDATE SET name = $2, logo_url = $3, api_base = $4,
       supports_network_config = $5, sealed_api_token = $6, sealed_webhook_secret = $7,
       speed_test = $8, support_phone = $9, payee_name = $10, enabled = $11`,
    [
      entry.providerId,
      entry.name,
      entry.logoUrl || null,
      entry.apiBase,
      entry.supportsNetworkConfig,
      secrets.seal(entry.apiToken),
      secrets.seal(entry.webhookSecret),
      entry.speedTest,
      entry.supportPhone,
      entry.payeeName || null,
      entry.enabled ?? true,
    ],
  );

const idsOf = providers => providers.map(({ providerId }) => providerId);

/**
 * Adds or updates directory entries, all or none. Under a new SECRET_KEY they
 * must cover every provider, because no server could read a mix of two keys.
 */
export async function applyEntries({ db, secrets }, entries) {
  checkEntries(entries);
  const given = idsOf(entries);

  return db.transaction(async tx => {
    const stored = await tx.rows(
      'SELECT provider_id AS "providerId", sealed_api_token AS sealed FROM providers ORDER BY 1',
    );
    const unreadable = idsOf(
      stored.filter(({ sealed }) => !secrets.opens(sealed)),
    );
    const leftBehind = unreadable.filter(
      providerId => !given.includes(providerId),
    );
    if (leftBehind.length > 0) {
      throw new Error(
        `Nothing was applied: SECRET_KEY is not the key that the directory was stored with. To change keys, the file must also hold ${leftBehind.join(', ')}.`,
      );
    }

    for (const entry of entries) {
      await saveEntry(tx, secrets, entry);
    }
    await tx.query(`NOTIFY ${DIRECTORY_CHANNEL}`);
    const known = new Set(idsOf(stored));
    return {
      added: given.filter(providerId => !known.has(providerId)),
      updated: given.filter(providerId => known.has(providerId)),
      rekeyed: unreadable.length > 0,
    };
  });
}
