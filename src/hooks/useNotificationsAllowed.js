import { useEffect, useState } from 'react';
import { useServices } from '../services';
import { useInView } from './useInView';

export function useNotificationsAllowed() {
  const { notifications } = useServices();
  const inView = useInView();
  const [allowed, setAllowed] = useState(true);

  // Read again on each return, since it is changed in the system's settings.
  useEffect(() => {
    notifications.isAllowed().then(setAllowed);
  }, [inView, notifications]);

  return allowed;
}
