import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

/** Sends `{type, timestamp, data}` signed as a provider would, and resolves to the server's response. */
export function sendEvent(serverUrl, { providerId, webhookSecret }, event) {
  const body = JSON.stringify(event);
  const eventId = randomUUID();
  const sentAt = new Date();
  return fetch(`${serverUrl}/providers/${providerId}/events`, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': eventId,
      'webhook-timestamp': Math.floor(sentAt / 1000),
      'webhook-signature': new Webhook(webhookSecret).sign(
        eventId,
        sentAt,
        body,
      ),
    },
  });
}
