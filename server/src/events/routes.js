import { addMinutes } from 'date-fns/addMinutes';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { Refusal } from '../refusal.js';
import { id, instant, noContent, oneOf, record } from '../schema.js';
import { ajv, faultyFields } from '../validation.js';

const CLOCK_SKEW_MINUTES = 5;

function openSigned(provider, payload, headers) {
  if (!provider) {
    throw new Refusal('bad_signature');
  }
  try {
    return new Webhook(provider.webhookSecret).verify(payload, headers);
  } catch (error) {
    throw error instanceof WebhookVerificationError
      ? new Refusal('bad_signature')
      : new Refusal('invalid', { fields: { body: 'is not JSON' } });
  }
}

/**
 * Takes providers' signed events. Each entry of `events` has a `summary`, the schema
 * of its `data`, and `apply(context, tx, {providerId, timestamp, data})`, which runs
 * in the transaction that the 204 acknowledges. Events come twice and out of order.
 */
export async function eventRoutes(app, { context, events }) {
  // The signature covers the exact text, so it is checked in place of the usual parsing.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'string' },
    async ({ params, headers }, payload) =>
      openSigned(context.directory.get(params.providerId), payload, headers),
  );
  const validators = new Map(
    Object.entries(events).map(([type, { data }]) => [
      type,
      ajv.compile(record({ data })),
    ]),
  );

  app.post(
    '/providers/:providerId/events',
    {
      schema: {
        summary: 'Reports a change, signed by the Standard Webhooks scheme',
        refusals: ['bad_signature', 'not_found'],
        security: [{ signature: [] }],
        params: record({ providerId: id }),
        body: record({
          type: oneOf(Object.keys(events)),
          timestamp: instant,
          data: { type: 'object' },
        }),
        response: { 204: noContent },
      },
    },
    async ({ params: { providerId }, body }, reply) => {
      const validate = validators.get(body.type);
      if (!validate(body)) {
        throw new Refusal('invalid', { fields: faultyFields(validate.errors) });
      }
      // An event dated in the future would outrank every real one until then.
      const timestamp = new Date(body.timestamp);
      if (!(timestamp <= addMinutes(context.clock.now(), CLOCK_SKEW_MINUTES))) {
        throw new Refusal('invalid', {
          fields: { timestamp: 'must not be in the future' },
        });
      }
      await context.db.transaction(tx =>
        events[body.type].apply(context, tx, {
          providerId,
          timestamp,
          data: body.data,
        }),
      );
      reply.code(204);
    },
  );
}
