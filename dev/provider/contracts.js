import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { PROVIDERS } from '../fixtures/providers.js';
import { refusal } from './world.js';

const API_FIELDS = [
  'contractId',
  'customerName',
  'planName',
  'planDownMbps',
  'address',
  'state',
  'trustUnlock',
  'outage',
];

const describe = contract =>
  Object.fromEntries(API_FIELDS.map(field => [field, contract[field]]));

const withoutBulk = (contract = null) =>
  JSON.parse(
    JSON.stringify(contract, (key, value) =>
      key === 'invoices' || key === 'base64' ? undefined : value,
    ),
  );

export async function changeContract(world, ids, changes) {
  Object.assign(world.contract(ids), changes);
  await world.emit(ids, 'contract.changed', { contractId: ids.contractId });
}

export const contracts = {
  routes(app, world) {
    app.get('/contracts/:contractId', ({ params }) =>
      describe(world.contract(params)),
    );

    app.post('/contracts/:contractId/trust-unlock', ({ params }) => {
      const contract = world.contract(params);
      if (!contract.trustUnlock?.available) {
        throw refusal(409, 'unlock_unavailable');
      }
      const { days } = contract.trustUnlock;
      contract.state = 'active';
      contract.trustUnlock = {
        available: false,
        days,
        until: addDays(world.clock.now(), days),
      };
      return describe(contract);
    });
  },

  actions: {
    setContractState: (world, { state, ...ids }) =>
      changeContract(world, ids, {
        state,
        trustUnlock: {
          available: state === 'suspended' || state === 'reduced',
          days: 3,
        },
      }),

    /** Tells nobody, so the app learns of it from the refusal. */
    withdrawTrustUnlock(world, ids) {
      world.contract(ids).trustUnlock = { available: false, days: 3 };
    },

    setOutage: (world, { active, ...ids }) =>
      changeContract(world, ids, {
        outage: active
          ? {
              title: 'Rompimento de fibra no Centro',
              startedAt: world.clock.now(),
              expectedEndAt: addHours(world.clock.now(), 3),
            }
          : null,
      }),

    /** What the control panel shows as selected. */
    inspect: (world, ids) => ({
      providers: PROVIDERS.map(world.provider).map(
        ({ providerId, name, failure, pix }) => ({
          providerId,
          name,
          failure,
          pix,
        }),
      ),
      contract:
        ids.providerId &&
        withoutBulk(world.provider(ids).contracts.get(ids.contractId)),
    }),
  },
};
