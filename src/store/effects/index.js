import { followBillingDay } from './billingDay';
import { keepBillsReady } from './bills';
import { followConnectivity } from './connectivity';
import { retryStaleAnswers } from './staleRetry';
import { handBackTokens } from './tokenReturn';

/** What runs whether or not a screen is up. Each takes the runtime, and may return a way to stop. */
export const effects = [
  followConnectivity,
  followBillingDay,
  handBackTokens,
  retryStaleAnswers,
  keepBillsReady,
];
