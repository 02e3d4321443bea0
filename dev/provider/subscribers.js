import { cpfOf } from '../fixtures/documents.js';
import { pageOf } from './pages.js';
import { found } from './world.js';

const listed = ({ subscriberId, document, contractIds }) => ({
  subscriberId,
  document,
  contractIds,
});

/** The subscriber at this place in a crowd, who exists only in the list. */
export const crowdMember = place => ({
  subscriberId: `crowd-${place}`,
  document: cpfOf(place),
  contractIds: [`crowd-contract-${place}`],
});

/** The enrolled subscribers and then the crowd, made a page at a time so that a million take no memory. */
function everyone(provider) {
  const enrolled = [...provider.subscribers.values()];
  const length = enrolled.length + (provider.crowd?.count ?? 0);
  const at = index =>
    index < enrolled.length
      ? listed(enrolled[index])
      : crowdMember(index - enrolled.length);
  return {
    length,
    slice: (start, end) =>
      Array.from({ length: Math.min(end, length) - start }, (row, offset) =>
        at(start + offset),
      ),
  };
}

export const subscribers = {
  routes(app, world) {
    app.get('/subscribers', ({ params, query }) => {
      const provider = world.provider(params);
      return pageOf(
        'subscribers',
        everyone(provider),
        query,
        provider.crowd?.pageSize,
      );
    });

    app.post(
      '/subscribers/:subscriberId/verify-password',
      ({ params, body }) => ({
        valid:
          found(world.provider(params).subscribers.get(params.subscriberId))
            .password === body.password,
      }),
    );
  },

  actions: {
    /** Pads a provider's list with `count` more subscribers, in pages of `pageSize`. */
    setCrowd(world, { count, pageSize = 1000, ...ids }) {
      world.provider(ids).crowd = { count, pageSize };
    },

    /** Reports a password change, which expires the holder's tokens. Without `password`, it stays the same. */
    async changePassword(world, { password, ...ids }) {
      const holder = world.holderOf(ids);
      holder.password = password ?? holder.password;
      await world.emit(ids, 'password.changed', {
        subscriberId: holder.subscriberId,
      });
    },

    /** Takes a contract from its holder, which revokes its tokens. */
    async removeContract(world, ids) {
      const holder = world.holderOf(ids);
      holder.contractIds = holder.contractIds.filter(
        contractId => contractId !== ids.contractId,
      );
      await world.emit(ids, 'subscriber.changed', listed(holder));
    },

    /** Gives this contract's holder another one, on the same plan. */
    async addContract(world, ids) {
      const holder = world.holderOf(ids);
      const contractId = String(9000 + world.provider(ids).contracts.size);
      const { customerName, planName, planDownMbps, priceCents } =
        world.contract(ids);
      const terms = {
        customerName,
        planName,
        planDownMbps,
        priceCents,
        state: 'active',
      };
      world.addContract(ids.providerId, holder, {
        ...terms,
        contractId,
        address: `Rua Nova, ${contractId}`,
        bills: { dueIn: 20, open: 1 },
      });
      await world.emit(ids, 'subscriber.changed', listed(holder));
      return { providerId: ids.providerId, contractId };
    },
  },
};
