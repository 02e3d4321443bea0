import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useLink } from '../../../store/ActiveContract';
import { selectOffline } from '../../../store/device';

/** Why nothing can be written to support right now, or undefined when it can. */
export function useReasonNotToWrite() {
  const { t } = useTranslation();
  const { expired } = useLink();
  const offline = useSelector(selectOffline);
  return offline || expired
    ? t(`support.cannotWrite.${offline ? 'offline' : 'expired'}`)
    : undefined;
}
