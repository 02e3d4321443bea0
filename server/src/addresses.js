import { BlockList, isIP, isIPv6 } from 'node:net';

const familyOf = address => (isIPv6(address) ? 'ipv6' : 'ipv4');

/** A test for being in any of these addresses or CIDR ranges. It throws on one that is neither. */
export function withinAny(ranges) {
  const list = new BlockList();
  for (const range of ranges) {
    const [, address, prefix] = /^(.*?)(?:\/([1-9]\d*))?$/s.exec(range);
    if (prefix) {
      list.addSubnet(address, Number(prefix), familyOf(address));
    } else {
      list.addAddress(address, familyOf(address));
    }
  }
  return address => isIP(address) > 0 && list.check(address, familyOf(address));
}

export const LOOPBACK = ['127.0.0.0/8', '::1'];
export const PRIVATE = [
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  'fc00::/7',
];

const isLoopbackAddress = withinAny(LOOPBACK);

/** Takes a name or an address, with or without a URL's brackets. */
export const isLoopback = host =>
  host === 'localhost' || isLoopbackAddress(host.replace(/^\[|]$/g, ''));
