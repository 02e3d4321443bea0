import { WIFI_FIELDS } from '@lampejo/domain/wifi';
import { instant, optional, record, text } from '../../schema.js';
import { listCall } from '../pages.js';

const OCTET = '(25[0-5]|(2[0-4]|1\\d|[1-9])?\\d)';

export const wifiConfig = record({
  ssid: text,
  dhcpStart: text,
  dhcpEnd: text,
  lanCidr: {
    type: 'string',
    pattern: `^(${OCTET}\\.){3}${OCTET}/([12]?\\d|3[0-2])$`,
  },
  updatedAt: optional(instant),
});

export const wifiChange = {
  type: 'object',
  properties: Object.fromEntries(WIFI_FIELDS.map(field => [field, text])),
};

// One household's silent router says nothing about the platform's health.
const throughRouter = {
  reachesRouter: true,
  refusals: {
    router_unreachable: 'router_unreachable',
    not_supported: 'not_supported',
  },
  silence: 'router_unreachable',
};

export const getWifi = {
  ...throughRouter,
  summary:
    "The router's settings. `lanCidr` is its own address with its prefix",
  method: 'GET',
  path: '/contracts/{contractId}/wifi',
  answer: wifiConfig,
};

export const putWifi = {
  ...throughRouter,
  summary: "Changes the given fields of the router's settings",
  method: 'PUT',
  path: '/contracts/{contractId}/wifi',
  json: wifiChange,
  answer: wifiConfig,
  patienceMs: 9000,
  // With no answer the change may have gone through, which "unreachable" would deny.
  silence: 'provider_unavailable',
};

export const listDevices = listCall({
  ...throughRouter,
  summary: 'The devices connected to the router',
  path: '/contracts/{contractId}/devices',
  list: 'devices',
  row: record({
    mac: text,
    hostname: optional(text),
    ip: text,
    band: { enum: ['2.4', '5', 'wired', 2.4, 5] },
  }),
});
