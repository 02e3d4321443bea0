import { publicProvider } from '../directory/schemas.js';
import {
  contract,
  getContract,
  requestTrustUnlock,
} from '../provider/calls/contracts.js';
import { flag, instant, record, text } from '../schema.js';

export const contractAnswer = record({
  ...contract.properties,
  providerId: text,
  accountId: text,
  provider: publicProvider,
  fetchedAt: instant,
  stale: flag,
});

const contractFrom = call => ({
  name: 'contract',
  async fetch({ directory }, link) {
    const answer = await directory
      .get(link.providerId)
      .platform.call(call, { params: link });
    // Whatever else a provider sends, a document perhaps, is not ours to store.
    const value = Object.fromEntries(
      Object.keys(contract.properties).map(name => [
        name,
        answer[name] ?? null,
      ]),
    );
    return { value };
  },
});

export const contractCopy = contractFrom(getContract);

/** The unlock answers with the contract, which then replaces the stored copy. */
export const unlockedContractCopy = contractFrom(requestTrustUnlock);

export const describeContract = (
  { directory },
  link,
  { value, fetchedAt, stale },
) => ({
  ...value,
  contractId: link.contractId,
  providerId: link.providerId,
  accountId: link.accountId,
  provider: directory.get(link.providerId),
  fetchedAt,
  stale,
});
