import { changesRange, wifiChanges, wifiFaults } from '@lampejo/domain/wifi';
import {
  getWifi,
  listDevices,
  putWifi,
  wifiChange,
  wifiConfig,
} from '../provider/calls/router.js';
import { readList } from '../provider/pages.js';
import { Refusal } from '../refusal.js';
import { flag, id, listOf, oneOf, record } from '../schema.js';

// With the change that follows it, the check stays inside the app's 15 s.
const CHECK_PATIENCE_MS = 5000;

// Answers are cut to this schema, so a password that the provider echoes goes no further.
const response = { 200: record({ ...wifiConfig.properties, contractId: id }) };
const refusals = [
  'not_supported',
  'router_unreachable',
  'provider_unavailable',
];
const device = record({
  ...listDevices.row.properties,
  band: oneOf(['2.4', '5', 'wired']),
});

async function routes(app, { context }) {
  const providerOf = ({ providerId }) => context.directory.get(providerId);

  async function callRouter(session, call, input) {
    const config = await providerOf(session).platform.call(call, {
      params: session,
      ...input,
    });
    return { ...config, contractId: session.contractId };
  }

  app.addHook('onRequest', async ({ session }) => {
    if (!providerOf(session).supportsNetworkConfig) {
      throw new Refusal('not_supported');
    }
  });

  app.get(
    '/wifi',
    { schema: { summary: "The router's settings", refusals, response } },
    ({ session }) => callRouter(session, getWifi),
  );

  app.put(
    '/wifi',
    {
      schema: {
        summary: "Changes the given fields of the router's settings",
        refusals,
        body: wifiChange,
        response,
      },
    },
    async ({ session, body }) => {
      const changes = wifiChanges(body);
      const current =
        changesRange(changes) &&
        (await callRouter(session, getWifi, { patienceMs: CHECK_PATIENCE_MS }));
      const fields =
        Object.keys(changes).length > 0
          ? wifiFaults(changes, current)
          : { body: 'changes nothing' };
      if (Object.keys(fields).length > 0) {
        throw new Refusal('invalid', { fields });
      }
      return callRouter(session, putWifi, { json: changes });
    },
  );

  app.get(
    '/devices',
    {
      schema: {
        summary: 'The devices connected to the router',
        refusals,
        response: {
          200: record({ devices: listOf(device), incomplete: flag }),
        },
      },
    },
    async ({ session }) => {
      const { rows, incomplete } = await readList(
        providerOf(session).platform,
        listDevices,
        session,
      );
      return {
        devices: rows.map(row => ({
          hostname: null,
          ...row,
          band: String(row.band),
        })),
        incomplete,
      };
    },
  );
}

export const network = { routes };
