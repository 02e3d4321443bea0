import { flag, id, optional, record, text } from '../schema.js';

export const docHash = { type: 'string', pattern: '^[0-9a-fA-F]{64}$' };

/** What the app may know of a provider. Responses are cut to this, so secrets stay behind. */
export const publicProvider = record({
  providerId: id,
  name: text,
  logoUrl: optional(text),
  supportsNetworkConfig: flag,
  supportPhone: text,
  payeeName: optional(text),
  speedTest: record({ name: text, downloadUrl: text, uploadUrl: text }),
});

export const directoryEntry = record({
  ...publicProvider.properties,
  apiBase: text,
  apiToken: text,
  webhookSecret: { type: 'string', pattern: '^whsec_[A-Za-z0-9+/]+=*$' },
  enabled: optional(flag),
});
