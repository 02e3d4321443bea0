import { describeLink } from '../store/links';
import { api, refreshedOnReturn } from './api';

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

const contractApi = api.injectEndpoints({
  endpoints: build => ({
    getContract: build.query({
      ...describingLink({ url: '/contract' }),
      keepUnusedDataFor: Infinity,
    }),
    trustUnlock: build.mutation(
      describingLink({ method: 'POST', url: '/contract/trust-unlock' }),
    ),
  }),
});

export const useGetContractQuery = refreshedOnReturn(
  contractApi.useGetContractQuery,
);
export const { useTrustUnlockMutation } = contractApi;
