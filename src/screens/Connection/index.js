import { Diagnosis } from './diagnosis/Diagnosis';
import { NetworkSettings } from './router/NetworkSettings';
import { SpeedTest } from './speed/SpeedTest';

export { ConnectionCard } from './status/ConnectionCard';
export { ConnectionStatus } from './status/ConnectionStatus';

export const connectionScreens = { Diagnosis, NetworkSettings, SpeedTest };
