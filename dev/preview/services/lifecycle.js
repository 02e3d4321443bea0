import { conditions, onCondition } from '../conditions';

const isForeground = () => conditions().foreground && !document.hidden;

export const lifecycle = {
  isForeground,

  onChange(listener) {
    const report = () => listener(isForeground());
    const stop = onCondition('foreground', report);
    document.addEventListener('visibilitychange', report);
    return () => {
      stop();
      document.removeEventListener('visibilitychange', report);
    };
  },
};
