import axios from 'axios';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

const LOOK_EVERY_MS = 2000;

/** Runs one of the stand-in's actions, and resolves to its result. */
export const callStandIn = async (name, input = {}) =>
  (await axios.post(`/stand-in/actions/${name}`, input)).data;

function onPhoneChange(listener) {
  window.addEventListener('message', listener);
  return () => window.removeEventListener('message', listener);
}
const activeLink = () =>
  document.querySelector('iframe').contentWindow.activeLink;

export function useStandInState() {
  const link = useSyncExternalStore(onPhoneChange, activeLink);
  const [seen, setSeen] = useState({ providers: [] });
  const [last, setLast] = useState({});
  const { providerId, contractId } = link ?? {};

  useEffect(() => {
    // Tickets arrive, and the stand-in may be restarting.
    const look = () =>
      callStandIn('inspect', { providerId, contractId }).then(
        setSeen,
        () => {},
      );
    const timer = setInterval(look, LOOK_EVERY_MS);
    look();
    return () => clearInterval(timer);
  }, [providerId, contractId, last]);

  const act = (label, name, input) =>
    callStandIn(name, { providerId, contractId, ...input }).then(
      () => setLast({ outcome: `${label}: done.` }),
      error =>
        setLast({
          outcome: `${label}: ${error.response?.data.code ?? error.message}.`,
        }),
    );

  return { link, act, outcome: last.outcome, ...seen };
}

export const StandInContext = createContext();

/** The active `link`, the stand-in's `providers` and `contract`, and `act(label, name, input)` on that contract. */
export const useStandIn = () => useContext(StandInContext);
