import { RowCard } from '../../components';
import { useLink } from '../../store/ActiveContract';
import { outageText } from '../../utils/outageText';

export function OutageCard() {
  const { outage } = useLink();
  return outage ? (
    <RowCard
      icon="alert-outline"
      tone="caution"
      title={outage.title}
      detail={outageText(outage)}
    />
  ) : null;
}
