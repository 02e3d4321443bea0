import { pageOf } from './pages.js';
import { found } from './world.js';

const listed = ({ subscriberId, document, contractIds }) => ({
  subscriberId,
  document,
  contractIds,
});

export const subscribers = {
  routes(app, world) {
    app.get('/subscribers', ({ params, query }) =>
      pageOf(
        'subscribers',
        [...world.provider(params).subscribers.values()].map(listed),
        query,
      ),
    );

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
