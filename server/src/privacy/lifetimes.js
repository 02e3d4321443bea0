import { NOTICE_LIFE_DAYS } from '@lampejo/domain/notices';
import { subDays } from 'date-fns/subDays';

// docs/privacy.md and the app's privacy screen state these. In each, $1 is `days` ago.
const LIFETIMES = [
  { days: 1, erase: 'sign_in_attempts WHERE attempted_at < $1' },
  { days: NOTICE_LIFE_DAYS, erase: 'push_messages WHERE sent_at < $1' },
  { days: 180, erase: 'stored_copies WHERE fetched_at < $1' },
  { days: 365, erase: 'sessions WHERE expires_at < $1' },
  { days: 15, erase: 'contract_links WHERE lost_at < $1' },
  {
    days: 0,
    erase: `accounts account WHERE created_at < $1
      AND NOT EXISTS (SELECT FROM contract_links WHERE account_id = account.account_id)`,
  },
  {
    days: 30,
    erase: `push_installs install WHERE created_at < $1
      AND NOT EXISTS (SELECT FROM push_registrations WHERE install_id = install.install_id)`,
  },
];

export const enforceLifetimes = {
  name: 'enforce-lifetimes',
  concurrency: 1,
  cron: '30 4 * * *',
  options: { expireInSeconds: 3600 },

  async run({ db, clock }) {
    for (const { days, erase } of LIFETIMES) {
      await db.query(`DELETE FROM ${erase}`, [subDays(clock.now(), days)]);
    }
  },
};
