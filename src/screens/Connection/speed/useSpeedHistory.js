import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useContract } from '../../../store/ActiveContract';
import { contractRecord } from '../../../store/contractRecord';
import { useNow } from '../../../hooks/useNow';

const KEPT_MS = 5 * 60_000;

const resultsRecord = contractRecord('speedTests', []);

const expiryOf = result => Date.parse(result.startedAt) + KEPT_MS;
const recentAt = (now, results) =>
  results.filter(result => expiryOf(result) > now);

/** `[results, add]`: the tests of the last 5 minutes, oldest first. */
export function useSpeedHistory() {
  const dispatch = useDispatch();
  const contract = useContract();
  const saved = useSelector(state => resultsRecord.select(state, contract));
  const recent = recentAt(
    useNow(now => Math.min(...recentAt(now, saved).map(expiryOf))),
    saved,
  );
  const anyExpired = recent.length < saved.length;

  useEffect(() => {
    if (anyExpired) {
      dispatch(
        resultsRecord.update(contract, results =>
          recentAt(Date.now(), results),
        ),
      );
    }
  }, [anyExpired, contract, dispatch]);

  return [
    recent,
    result =>
      dispatch(resultsRecord.update(contract, results => [...results, result])),
  ];
}
