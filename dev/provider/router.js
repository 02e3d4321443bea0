import { refusal } from './world.js';

const DEVICES = [
  {
    mac: '00:00:5E:00:53:01',
    hostname: 'Celular',
    ip: '192.168.1.101',
    band: '5',
  },
  {
    mac: '00:00:5E:00:53:02',
    hostname: 'TV da sala',
    ip: '192.168.1.102',
    band: 'wired',
  },
  {
    mac: '00:00:5E:00:53:17',
    hostname: null,
    ip: '192.168.1.117',
    band: '2.4',
  },
];

function reach(world, ids) {
  const contract = world.contract(ids);
  if (!contract.routerAnswers) {
    throw refusal(502, 'router_unreachable');
  }
  return contract.wifi;
}

const withoutPassword = ({ password, ...config }) => config;

export const router = {
  seed: ({ customerName }, world) => ({
    routerAnswers: true,
    wifi: {
      ssid: `Rede de ${customerName.split(' ')[0]}`,
      password: 'senha-de-fabrica',
      dhcpStart: '192.168.1.100',
      dhcpEnd: '192.168.1.200',
      lanCidr: '192.168.1.1/24',
      updatedAt: world.clock.now(),
    },
  }),

  routes(app, world) {
    app.get('/contracts/:contractId/wifi', ({ params }) =>
      withoutPassword(reach(world, params)),
    );
    app.put('/contracts/:contractId/wifi', ({ params, body }) =>
      withoutPassword(
        Object.assign(reach(world, params), body, {
          updatedAt: world.clock.now(),
        }),
      ),
    );
    app.get(
      '/contracts/:contractId/devices',
      ({ params }) => reach(world, params) && { devices: DEVICES },
    );
  },

  actions: {
    setRouter(world, { answers, ...ids }) {
      world.contract(ids).routerAnswers = answers;
    },
  },
};
