import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useLink } from '../../store/ActiveContract';
import { selectLinks } from '../../store/links';
import { placeOf } from '../../utils/names';

/** The contract's name, for screens that pay or change something. Undefined when it is the only one. */
export function useContractName() {
  const { t } = useTranslation();
  const link = useLink();
  const several = useSelector(state => selectLinks(state).length > 1);
  return several
    ? t('common.contractOf', {
        provider: link.provider.name,
        place: placeOf(link),
      })
    : undefined;
}
