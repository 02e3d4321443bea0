import { Webhook } from 'standardwebhooks';
import { isLoopback } from '../addresses.js';
import { allFaults } from '../validation.js';
import { directoryEntry } from './schemas.js';

const FAULTS_SHOWN = 5;

function urlFault(text) {
  if (!URL.canParse(text) || /[\s\p{Cc}\p{Cs}]/u.test(text)) {
    return 'must be a whole https URL';
  }
  const { protocol, hostname, username, password } = new URL(text);
  if (username || password) {
    return 'must not hold a user name or password';
  }
  const isSafe =
    protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
  return !isSafe && 'must be https, unless it is on loopback';
}

const labelFault = text =>
  !/^[^\p{Cc}\p{Cs}]{1,200}$/u.test(text) &&
  'must be one line of 1 to 200 characters';

function canSign(secret) {
  try {
    return /^whsec_./.test(secret) && Boolean(new Webhook(secret));
  } catch {
    return false;
  }
}

const valueFaults = ({ speedTest, ...entry }) => ({
  name: labelFault(entry.name),
  supportPhone: labelFault(entry.supportPhone),
  payeeName: entry.payeeName && labelFault(entry.payeeName),
  logoUrl: entry.logoUrl && urlFault(entry.logoUrl),
  apiBase:
    urlFault(entry.apiBase) ||
    (/[?#]/.test(entry.apiBase) && 'must not have a query or fragment'),
  apiToken:
    !/^[!-~]+$/.test(entry.apiToken) &&
    'must be the token alone, in ASCII and without spaces',
  webhookSecret:
    !canSign(entry.webhookSecret) && 'must be whsec_ followed by base64',
  'speedTest.name': labelFault(speedTest.name),
  'speedTest.downloadUrl':
    urlFault(speedTest.downloadUrl) ||
    (!speedTest.downloadUrl.includes('{bytes}') &&
      'must hold {bytes} where the size goes'),
  'speedTest.uploadUrl': urlFault(speedTest.uploadUrl),
});

function entryFaults(entry, position, entries) {
  const providerId = entry?.providerId;
  const faults = allFaults(directoryEntry, entry, 'the entry') ?? {
    ...valueFaults(entry),
    providerId:
      entries.findIndex(other => other?.providerId === providerId) < position &&
      'is a duplicate of an earlier entry',
  };
  const name = providerId
    ? `provider ${JSON.stringify(providerId)}`
    : `entry ${position + 1}`;
  return Object.entries(faults)
    .filter(([, fault]) => fault)
    .map(([field, fault]) => `${name}: ${field} ${fault}`);
}

/** Throws unless every entry is usable, naming each fault by provider and field. */
export function checkEntries(entries) {
  const faults = Array.isArray(entries)
    ? entries.flatMap(entryFaults)
    : ['the file must hold a JSON array of entries, even for one provider'];
  const unshown = faults.splice(FAULTS_SHOWN).length;
  if (faults.length > 0) {
    throw new Error(
      `Nothing was applied: ${faults.join('; ')}${unshown ? `; and ${unshown} more` : ''}.`,
    );
  }
}
