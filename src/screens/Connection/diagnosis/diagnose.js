import { isBlocked } from '@lampejo/domain/contracts';
import { refresh } from '../../../api/api';
import { selectBills } from '../../../store/bills';
import { selectOffline } from '../../../store/device';
import { selectLink } from '../../../store/links';

// What to act on first, when several things are wrong.
const CAUSES = ['cancelled', 'debt', 'blocked', 'outage', 'down', 'unknown'];

function billingFinding({ state }, arrears, list) {
  if (!isBlocked({ state })) {
    return state === 'cancelled' ? 'cancelled' : 'fine';
  }
  if (arrears?.length > 0) {
    return 'debt';
  }
  return list && !list.incomplete ? 'blocked' : 'unknown';
}

/**
 * Asks the provider afresh. Resolves to a finding for each of `checks`, and the
 * `outcome`: the first cause found, 'fine', 'phoneOffline' or 'expired'.
 */
export const diagnose = contract => async (dispatch, getState) => {
  const live = async endpointName => {
    const { data, error } = await dispatch(refresh(endpointName, contract));
    return error || data?.stale ? undefined : data;
  };
  const [terms, line, list] = await Promise.all(
    ['getContract', 'getConnection', 'getInvoices'].map(live),
  );

  const checks = {
    billing: 'unknown',
    network: 'unknown',
    equipment: 'unknown',
  };
  if (terms) {
    checks.billing = billingFinding(
      terms,
      selectBills(getState(), contract)?.arrears,
      list,
    );
    checks.network = terms.outage ? 'outage' : 'fine';
  }
  if (line) {
    checks.equipment = line.online ? 'fine' : 'down';
  }
  const obstacle =
    (selectOffline(getState()) && 'phoneOffline') ||
    (selectLink(getState(), contract)?.expired && 'expired');
  const cause =
    CAUSES.find(finding => Object.values(checks).includes(finding)) ?? 'fine';
  return {
    checks,
    outcome: obstacle || cause,
    outage: terms?.outage,
    at: Date.now(),
  };
};
