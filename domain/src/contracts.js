/** Whether the provider has cut or slowed the service. */
export const isBlocked = ({ state }) =>
  state === 'suspended' || state === 'reduced';
