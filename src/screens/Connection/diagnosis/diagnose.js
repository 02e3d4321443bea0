import { refresh } from '../../../api/api';
import { selectBills } from '../../../store/bills';
import { selectOffline } from '../../../store/device';

// What to act on first, when several things are wrong.
const CAUSES = ['debt', 'blocked', 'outage', 'down', 'unknown'];

function billingFinding({ state }, bills) {
  if (state === 'active') {
    return 'fine';
  }
  if (!bills) {
    return 'unknown';
  }
  return state !== 'cancelled' && bills.overdue.length > 0 ? 'debt' : 'blocked';
}

/**
 * Asks the provider afresh. Resolves to a finding for each of `checks`, and the
 * `outcome`: the first cause found, 'fine', or 'phoneOffline'.
 */
export const diagnose = contract => async (dispatch, getState) => {
  const live = async endpointName => {
    const { data, error } = await dispatch(refresh(endpointName, contract));
    return error || data?.stale ? undefined : data;
  };
  const [terms, line] = await Promise.all(
    ['getContract', 'getConnection', 'getInvoices'].map(live),
  );

  const checks = {
    billing: 'unknown',
    network: 'unknown',
    equipment: 'unknown',
  };
  if (terms) {
    checks.billing = billingFinding(terms, selectBills(getState(), contract));
    checks.network = terms.outage ? 'outage' : 'fine';
  }
  if (line) {
    checks.equipment = line.online ? 'fine' : 'down';
  }
  const cause =
    CAUSES.find(finding => Object.values(checks).includes(finding)) ?? 'fine';
  return {
    checks,
    outcome: selectOffline(getState()) ? 'phoneOffline' : cause,
    outage: terms?.outage,
    at: Date.now(),
  };
};
