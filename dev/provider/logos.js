import sharp from 'sharp';
import { found } from './world.js';

// Vale Net has none, which shows the app's fallback to initials.
const LOGOS = {
  'serra-azul': `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240" viewBox="0 0 48 48">
    <path fill="#1F6F8B" d="M0 0h48v48H0z"/>
    <circle cx="34" cy="14" r="3.5" fill="#F5E7C6"/>
    <path fill="#8CC7DB" d="m22 35 9-14 9 14z"/>
    <path fill="#FFF" d="m8 35 12-20 12 20z"/>
  </svg>`,
};

export const logos = {
  openRoutes(app) {
    app.get('/logos/:providerId.png', ({ params }, reply) => {
      const svg = Buffer.from(found(LOGOS[params.providerId]));
      reply.type('image/png');
      return sharp(svg).png().toBuffer();
    });
  },
};
