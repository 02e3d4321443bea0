import { findLink, linksOfContract } from '../contracts/links.js';
import { id, record } from '../schema.js';

/** A provider event that names a contract, and the job that then refreshes its stored copy. */
export function refreshOnEvent(resource) {
  const job = {
    name: `refresh-${resource.name}`,
    async run(context, { linkId }) {
      const link = await findLink(context.db, linkId);
      if (link) {
        await context.copies.refresh(resource, link);
      }
    },
  };

  const event = {
    summary: `Asks for a fresh reading of the ${resource.name}`,
    data: record({ contractId: id }),
    async apply({ jobs }, tx, { providerId, data }) {
      for (const { linkId } of await linksOfContract(
        tx,
        providerId,
        data.contractId,
      )) {
        await jobs.enqueue(
          tx,
          job,
          { linkId },
          { priority: jobs.priorityFor(providerId) },
        );
      }
    },
  };
  return { job, event };
}
