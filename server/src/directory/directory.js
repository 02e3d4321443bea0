import { connectPlatform } from '../provider/platform.js';

export const DIRECTORY_CHANNEL = 'directory_changed';

/** The providers, held in memory, each with a `platform` to call. */
export function createDirectory(context) {
  const { db, listener, secrets } = context;
  let entries = new Map();
  let loading = Promise.resolve();

  function toEntry({ sealedApiToken, sealedWebhookSecret, ...row }) {
    const entry = {
      ...row,
      apiToken: secrets.unseal(sealedApiToken),
      webhookSecret: secrets.unseal(sealedWebhookSecret),
    };
    const known = entries.get(entry.providerId);
    if (known?.apiBase === entry.apiBase && known.apiToken === entry.apiToken) {
      return { ...entry, platform: known.platform };
    }
    return { ...entry, platform: connectPlatform(entry, context) };
  }

  async function readEntries() {
    const rows = await db.rows(
      `SELECT provider_id AS "providerId", name, logo_url AS "logoUrl", api_base AS "apiBase",
         supports_network_config AS "supportsNetworkConfig", speed_test AS "speedTest",
         support_phone AS "supportPhone", payee_name AS "payeeName", enabled,
         sealed_api_token AS "sealedApiToken", sealed_webhook_secret AS "sealedWebhookSecret"
       FROM providers`,
    );
    const before = entries;
    entries = new Map(rows.map(row => [row.providerId, toEntry(row)]));
    for (const { providerId, platform } of before.values()) {
      if (entries.get(providerId)?.platform !== platform) {
        platform.retire();
      }
    }
  }

  // One at a time, so that an older reading never lands last.
  const load = () => (loading = loading.then(readEntries, readEntries));

  return {
    load,
    get: providerId => entries.get(providerId),
    all: () => [...entries.values()],

    /** Loads the directory, and again whenever any process changes it. */
    async watch() {
      await listener.listen(DIRECTORY_CHANNEL, load);
      await load();
    },

    close: () =>
      Promise.all([...entries.values()].map(entry => entry.platform.close())),
  };
}
