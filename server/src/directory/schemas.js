import { closed, flag, id, optional, record, text } from '../schema.js';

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

export const directoryEntry = closed(
  record({
    ...publicProvider.properties,
    speedTest: closed(publicProvider.properties.speedTest),
    apiBase: text,
    apiToken: text,
    webhookSecret: text,
    enabled: optional(flag),
  }),
);
