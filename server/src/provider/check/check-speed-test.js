import { randomBytes } from 'node:crypto';
import { causeOf } from '../../refusal.js';
import { readBytes } from '../answer.js';
import { failed, passed } from './findings.js';

const TRIAL_BYTES = 100_000;
const PATIENCE_MS = 10_000;

async function transfer(url, options) {
  const { ok, status, headers, body } = await fetch(url, options);
  const { length } = await readBytes(body ?? [], 10 * TRIAL_BYTES);
  if (!ok) {
    throw new Error(`the answer has status ${status}`);
  }
  return { length, encoding: headers.get('content-encoding') ?? 'identity' };
}

async function download({ downloadUrl }, signal) {
  const url = downloadUrl.replace('{bytes}', TRIAL_BYTES);
  const { length, encoding } = await transfer(url, { signal });
  if (length !== TRIAL_BYTES) {
    throw new Error(`asked for ${TRIAL_BYTES} bytes and got ${length}`);
  }
  if (encoding !== 'identity') {
    throw new Error(
      'the answer is compressed, which would overstate the speed',
    );
  }
}

const upload = ({ uploadUrl }, signal) =>
  transfer(uploadUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/octet-stream' },
    body: randomBytes(TRIAL_BYTES),
    signal,
  });

const TRIALS = [
  { method: 'GET', path: 'speedTest.downloadUrl', run: download },
  { method: 'POST', path: 'speedTest.uploadUrl', run: upload },
];

export async function* checkSpeedTest(speedTest, patienceMs = PATIENCE_MS) {
  for (const trial of TRIALS) {
    yield trial.run(speedTest, AbortSignal.timeout(patienceMs)).then(
      () => passed(trial),
      error => failed(trial, causeOf(error.cause ?? error)),
    );
  }
}
