import { Refusal } from '../refusal.js';
import { oneOf, record } from '../schema.js';

export async function healthRoutes(app, { context }) {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether this process can serve',
        refusals: ['unavailable'],
        response: { 200: record({ status: oneOf(['ok']) }) },
      },
    },
    async () => {
      await context.db.query('SELECT 1').catch(cause => {
        throw new Refusal('unavailable', { cause });
      });
      return { status: 'ok' };
    },
  );
}
