import { listOf } from '../schema.js';
import { ajv, describeFaults } from '../validation.js';
import { DIRECTORY_CHANNEL } from './directory.js';
import { directoryEntry } from './schemas.js';

const directoryFile = listOf(directoryEntry);

/** Adds or updates directory entries, all or none. */
export async function applyEntries({ db, secrets }, entries) {
  if (!ajv.validate(directoryFile, entries)) {
    throw new Error(describeFaults(ajv.errors, 'the file'));
  }
  await db.transaction(async tx => {
    for (const entry of entries) {
      await tx.query(
        `INSERT INTO providers (provider_id, name, logo_url, api_base, supports_network_config,
           sealed_api_token, sealed_webhook_secret, speed_test, support_phone, payee_name, enabled)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT (provider_id) DO UPDATE SET name = $2, logo_url = $3, api_base = $4,
           supports_network_config = $5, sealed_api_token = $6, sealed_webhook_secret = $7,
           speed_test = $8, support_phone = $9, payee_name = $10, enabled = $11`,
        [
          entry.providerId,
          entry.name,
          entry.logoUrl,
          entry.apiBase,
          entry.supportsNetworkConfig,
          secrets.seal(entry.apiToken),
          secrets.seal(entry.webhookSecret),
          entry.speedTest,
          entry.supportPhone,
          entry.payeeName,
          entry.enabled ?? true,
        ],
      );
    }
    await tx.query(`NOTIFY ${DIRECTORY_CHANNEL}`);
  });
}
