import { billingDay } from '@lampejo/domain/dates';
import { PROVIDERS } from '../fixtures/providers.js';
import { sendEvent } from './events.js';

export const refusal = (statusCode, code) =>
  Object.assign(new Error(code), { statusCode, code });

export function found(value) {
  if (!value) {
    throw refusal(404, 'not_found');
  }
  return value;
}

/** What the stand-in providers know, in memory. `seeds` fill in each new contract. */
export function createWorld(clock, seeds) {
  const providers = new Map(
    PROVIDERS.map(provider => [
      provider.providerId,
      {
        ...provider,
        failure: { mode: 'healthy' },
        subscribers: new Map(),
        contracts: new Map(),
      },
    ]),
  );

  const world = {
    clock,
    eventsUrl: undefined,
    today: () => billingDay(clock.now()),
    provider: ({ providerId }) => found(providers.get(providerId)),
    contract: ids => found(world.provider(ids).contracts.get(ids.contractId)),

    allContracts: () =>
      [...providers.values()].flatMap(({ contracts }) => [
        ...contracts.values(),
      ]),
    holderOf: ids =>
      world.provider(ids).subscribers.get(world.contract(ids).subscriberId),

    enrol({ providerId, contracts, ...details }) {
      const subscriber = { ...details, contractIds: [] };
      world
        .provider({ providerId })
        .subscribers.set(subscriber.subscriberId, subscriber);
      contracts.forEach(terms =>
        world.addContract(providerId, subscriber, terms),
      );
    },

    addContract(providerId, { subscriberId, contractIds }, terms) {
      const contract = { ...structuredClone(terms), providerId, subscriberId };
      seeds.forEach(seed => Object.assign(contract, seed(contract, world)));
      world.provider(contract).contracts.set(contract.contractId, contract);
      contractIds.push(contract.contractId);
    },

    emit: (ids, type, data, timestamp = clock.now()) =>
      sendEvent(world.eventsUrl, world.provider(ids), {
        type,
        timestamp,
        data,
      }),
  };
  return world;
}
