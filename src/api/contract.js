import { describeLink } from '../store/links';
import { api } from './api';

// The answer goes into the contract's link, which is saved and which screens read.
const describingLink = config => ({
  async queryFn(contract, { dispatch }, options, baseQuery) {
    const outcome = await baseQuery({ contract, ...config });
    if (outcome.data) {
      await dispatch(describeLink(outcome.data));
    }
    return outcome;
  },
});

export const { useGetContractQuery, useTrustUnlockMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      getContract: build.query(describingLink({ url: '/contract' })),
      trustUnlock: build.mutation(
        describingLink({ method: 'POST', url: '/contract/trust-unlock' }),
      ),
    }),
  });
