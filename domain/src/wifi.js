import { utf8ToBytes } from '@noble/hashes/utils.js';
import ipaddr from 'ipaddr.js';

const { IPv4 } = ipaddr;
const MAX_SSID_BYTES = 32;

export const WIFI_FIELDS = ['ssid', 'password', 'dhcpStart', 'dhcpEnd'];

/** An IPv4 address in its usual form, or null. A Brazilian number pad has a comma where the dot would be. */
function cleanAddress(text) {
  const parts = text.trim().split(/\s*[.,]\s*/);
  const valid =
    parts.length === 4 &&
    parts.every(part => /^\d{1,3}$/.test(part) && Number(part) < 256);
  return valid ? parts.map(Number).join('.') : null;
}

const asNumber = address =>
  IPv4.parse(String(address)).octets.reduce(
    (value, octet) => value * 256 + octet,
  );

/** "192.168.1.1/24" → "192.168.1.0/24" */
export const subnetOf = lanCidr =>
  `${IPv4.networkAddressFromCIDR(lanCidr)}/${IPv4.parseCIDR(lanCidr)[1]}`;

function ssidFault(ssid) {
  if (ssid.trim() === '' || [...ssid].length > MAX_SSID_BYTES) {
    return 'ssid_length';
  }
  if ([...ssid].some(character => character < ' ' || character === '\x7f')) {
    return 'ssid_characters';
  }
  return utf8ToBytes(ssid).length > MAX_SSID_BYTES ? 'ssid_bytes' : null;
}

function passwordFault(password) {
  if (/[^ -~]/.test(password)) {
    return 'password_characters';
  }
  return password.length < 8 || password.length > 63 ? 'password_length' : null;
}

function dhcpFaults({ dhcpStart, dhcpEnd, lanCidr }) {
  const router = asNumber(IPv4.parseCIDR(lanCidr)[0]);
  const network = asNumber(IPv4.networkAddressFromCIDR(lanCidr));
  const broadcast = asNumber(IPv4.broadcastAddressFromCIDR(lanCidr));
  const [start, end] = [dhcpStart, dhcpEnd]
    .map(cleanAddress)
    .map(address => address && asNumber(address));

  function faultOf(address) {
    if (address === null) {
      return 'not_an_address';
    }
    if (address < network || address > broadcast) {
      return 'outside_subnet';
    }
    if (address === router) {
      return 'includes_router';
    }
    return address === network || address === broadcast
      ? 'reserved_address'
      : null;
  }

  if (faultOf(start) || faultOf(end)) {
    return { dhcpStart: faultOf(start), dhcpEnd: faultOf(end) };
  }
  if (start > end) {
    return { dhcpEnd: 'before_start' };
  }
  return start < router && router < end ? { dhcpStart: 'includes_router' } : {};
}

export const changesRange = ({ dhcpStart, dhcpEnd }) =>
  dhcpStart !== undefined || dhcpEnd !== undefined;

/** What is wrong with the `changes`, by field. `current` is needed only when the DHCP range changes. */
export function wifiFaults(changes, current) {
  const faults = {
    ssid: changes.ssid !== undefined && ssidFault(changes.ssid),
    password: changes.password !== undefined && passwordFault(changes.password),
    ...(changesRange(changes) && dhcpFaults({ ...current, ...changes })),
  };
  return Object.fromEntries(
    Object.entries(faults).filter(([, fault]) => fault),
  );
}

const tidyAddress = text => cleanAddress(text) ?? text;
// Keyboards add a space after a suggested word. In a password, a space may be meant.
const TIDY = {
  ssid: text => text.trim(),
  password: text => text,
  dhcpStart: tidyAddress,
  dhcpEnd: tidyAddress,
};

/** The typed values, tidied, that differ from the `current` ones. An empty password keeps the current one. */
export function wifiChanges(typed, current) {
  const kept = { ...current, password: '' };
  return Object.fromEntries(
    WIFI_FIELDS.filter(
      field => typed[field] !== undefined && typed[field] !== kept[field],
    )
      .map(field => [field, TIDY[field](typed[field])])
      .filter(([field, value]) => value !== kept[field]),
  );
}
