import { isUnpaid } from '@lampejo/domain/invoices';
import { withheldCodes } from '../../invoices/checked-codes.js';
import { causeOf } from '../../refusal.js';
import { getConnection } from '../calls/connection.js';
import { getContract } from '../calls/contracts.js';
import { getDeclarationPdf, listDeclarations } from '../calls/declarations.js';
import { getSlip, listInvoices } from '../calls/invoices.js';
import { getWifi, listDevices } from '../calls/router.js';
import { extraFaults, readRows, rowFault } from '../pages.js';
import { judged, skipped } from './findings.js';

// `inspect` finds the faults that a schema cannot. `next` is tried on the first row that it `suits`.
const STEPS = [
  {
    call: getContract,
    inspect: (contract, { contractId }) =>
      contract.contractId === contractId
        ? []
        : ['contractId is not the one asked for'],
  },
  {
    call: listInvoices,
    inspect: invoice =>
      withheldCodes(invoice).map(
        ({ field, cause }) => `${field} would be withheld as ${cause}`,
      ),
    next: { call: getSlip, suits: isUnpaid },
  },
  { call: getConnection },
  { call: getWifi },
  { call: listDevices },
  {
    call: listDeclarations,
    next: { call: getDeclarationPdf, suits: () => true },
  },
];

/** One call on one contract: its `faults`, and the readable `rows` of a list. */
async function tryCall(platform, { call, inspect = () => [] }, input) {
  if (!call.list) {
    return { faults: inspect(await platform.call(call, input), input.params) };
  }
  const sent = await readRows(platform, call, input);
  const faults = sent.flatMap((row, index) => {
    const unreadable = rowFault(call, row);
    const found = unreadable
      ? [unreadable]
      : [...Object.values(extraFaults(call, row)), ...inspect(row)];
    return found.map(fault => `row ${index + 1}: ${fault}`);
  });
  return { faults, rows: sent.filter(row => !rowFault(call, row)) };
}

// A refusal with no cause is one that the provider API allows, such as a 404 for a missing slip.
const fromError = error =>
  error.code && !error.cause
    ? { faults: [], refusal: error.code }
    : { faults: [causeOf(error)] };

async function* checkStep(provider, step, samples, patienceMs) {
  const { call, next } = step;
  const results = await Promise.all(
    samples.map(async ({ name, params }) => ({
      name,
      params,
      ...(await tryCall(provider.platform, step, { params, patienceMs }).catch(
        fromError,
      )),
    })),
  );

  if (results.length === 0) {
    yield skipped(call, 'nothing to try it on');
  } else if (results.every(({ refusal }) => refusal)) {
    yield skipped(call, `every answer was ${results[0].refusal}`);
  } else {
    yield* judged(
      call,
      results.flatMap(({ name, faults }) =>
        faults.map(fault => `${name}: ${fault}`),
      ),
    );
  }

  if (next) {
    const items = results.flatMap(({ name, params, rows }) => {
      const row = rows?.find(next.suits);
      return row ? { name, params: { ...row, ...params } } : [];
    });
    yield* checkStep(provider, next, items, patienceMs);
  }
}

/** Tries each read-only call on each of the `samples`: `{name, params}`. */
export async function* checkContracts(provider, samples, patienceMs) {
  for (const step of STEPS) {
    if (step.call.reachesRouter && !provider.supportsNetworkConfig) {
      yield skipped(step.call, 'supportsNetworkConfig is false');
    } else {
      yield* checkStep(provider, step, samples, patienceMs);
    }
  }
}
