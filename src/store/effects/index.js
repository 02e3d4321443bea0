import { followBillingDay } from './billingDay';
import { keepBillsReady } from './bills';
import { followConnectivity } from './connectivity';
import { followNotices } from './notices';
import { keepPushRegistered } from './pushRegistration';
import { keepRemindersCurrent } from './reminders';
import { catchUpOnReturn } from './returning';
import { retryStaleAnswers } from './staleRetry';
import { keepThreadsReady } from './threads';
import { handBackTokens } from './tokenReturn';

/** What runs whether or not a screen is up. Each takes the runtime, and may return a way to stop. */
export const effects = [
  followConnectivity,
  catchUpOnReturn,
  followBillingDay,
  handBackTokens,
  retryStaleAnswers,
  keepBillsReady,
  keepThreadsReady,
  keepPushRegistered,
  followNotices,
  keepRemindersCurrent,
];
