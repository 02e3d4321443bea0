/** A PushService that a test drives by hand. */
export class FakePushService {
  registrations = [];
  failing = false;

  /** `token` must be one that the server issued, or it will refuse the registration. */
  constructor(token) {
    this.token = token;
  }

  async register(deviceId) {
    this.registrations.push(deviceId);
    if (this.failing) {
      throw new Error('The push transport is unavailable.');
    }
    return this.token;
  }

  onMessage(handler) {
    this.handleMessage = handler;
  }

  onOpen(handler) {
    this.handleOpen = handler;
  }

  async catchUp() {}

  async unregister() {}

  stop() {}

  /** Delivers an agent's reply, and resolves to a function that taps its notification. */
  async emitAgentReply({ providerId, contractId, ticketId }) {
    const message = {
      sequence: 1,
      category: 'ticket',
      kind: 'ticket_replied',
      silent: false,
      sentAt: new Date().toISOString(),
      providerId,
      contractId,
      ticketId,
    };
    await this.handleMessage(message);
    return () => this.handleOpen(message);
  }
}
