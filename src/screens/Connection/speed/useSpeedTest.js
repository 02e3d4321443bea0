import { useEffect, useEffectEvent, useState } from 'react';
import uuid from 'react-native-uuid';
import { useSelector } from 'react-redux';
import { useServices } from '../../../services';
import { useLink } from '../../../store/ActiveContract';
import { selectNetworkType } from '../../../store/device';
import { useInView } from '../../../hooks/useInView';
import { measureSpeed } from './measureSpeed';

// Drawing competes with the transfer for the one thread.
const REDRAW_MS = 200;
const IDLE = { status: 'idle', figures: {} };

/** Runs tests. `status` is 'idle', 'running', 'done' or 'failed', and `phase` the figure being measured. */
export function useSpeedTest(onResult) {
  const { transfer } = useServices();
  const { speedTest } = useLink().provider;
  const cellular = useSelector(selectNetworkType) === 'cellular';
  const [test, setTest] = useState(IDLE);
  const running = useInView() && test.status === 'running';

  const run = useEffectEvent(() => {
    const about = {
      id: uuid.v4(),
      startedAt: new Date().toISOString(),
      cellular,
    };
    let live = test;
    const redraw = setInterval(() => setTest(live), REDRAW_MS);
    const { result, cancel } = measureSpeed(
      transfer,
      speedTest,
      (phase, value) => {
        live = live && {
          ...live,
          phase,
          figures: { ...live.figures, [phase]: value },
        };
      },
    );

    function end(outcome) {
      const isFirst = Boolean(live);
      if (isFirst) {
        live = undefined;
        clearInterval(redraw);
        cancel();
        setTest(outcome);
      }
      return isFirst;
    }
    result.then(
      figures =>
        end({ status: 'done', figures, cellular }) &&
        onResult({ ...about, ...figures }),
      () => end({ ...IDLE, status: 'failed' }),
    );
    return () => {
      end(IDLE);
    };
  });

  // Leaving the screen or the app cancels: a paused transfer would give a false number.
  useEffect(() => (running ? run() : undefined), [running]);

  return {
    ...test,
    onCellular: cellular,
    start: () => setTest({ ...IDLE, status: 'running' }),
    cancel: () => setTest(IDLE),
  };
}
