import { refreshOnEvent } from '../copies/refresh-on-event.js';
import {
  contractAnswer,
  contractCopy,
  describeContract,
  unlockedContractCopy,
} from './contract.js';

async function routes(app, { context }) {
  const response = { 200: contractAnswer };

  app.get(
    '/contract',
    {
      schema: {
        summary: 'The contract and its provider',
        refusals: ['provider_unavailable'],
        response,
      },
    },
    async ({ session }) =>
      describeContract(
        context,
        session,
        await context.copies.read(contractCopy, session),
      ),
  );

  app.post(
    '/contract/trust-unlock',
    {
      schema: {
        summary: 'Restores service for a few days ahead of payment',
        refusals: ['unlock_unavailable', 'provider_unavailable'],
        response,
      },
    },
    async ({ session }) =>
      describeContract(
        context,
        session,
        await context.copies.refresh(unlockedContractCopy, session),
      ),
  );
}

const { job, event } = refreshOnEvent(contractCopy);

export const contracts = {
  routes,
  jobs: [job],
  events: { 'contract.changed': event },
};
