const FAULTS_SHOWN = 10;

const finding = verdict => (call, detail) => ({
  verdict,
  subject: `${call.method} ${call.path}`,
  detail,
});

export const passed = finding('ok');
export const failed = finding('FAIL');
export const skipped = finding('skip');

/** A finding for each of the first faults, or one that says the call passed. */
export function judged(call, faults, detail) {
  if (faults.length === 0) {
    return [passed(call, detail)];
  }
  const unshown = faults.length - FAULTS_SHOWN;
  return faults
    .slice(0, FAULTS_SHOWN)
    .concat(unshown > 0 ? `and ${unshown} more` : [])
    .map(fault => failed(call, fault));
}
