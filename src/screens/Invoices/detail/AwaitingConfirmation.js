import { useTranslation } from 'react-i18next';
import { RowCard, Button, Columns } from '../../../components';
import { momentText } from '../../../utils/dateText';
import { BillingTicketButton } from '../../Support';

export function AwaitingConfirmation({ invoice, paidMark }) {
  const { t } = useTranslation();
  return (
    <RowCard
      icon="timer-sand"
      tone="news"
      title={t('paying.mark.title')}
      detail={[
        t('paying.mark.since', { when: momentText(invoice.markedPaidAt) }),
        t('paying.mark.howLong'),
      ]}
    >
      <Columns>
        <Button
          compact
          variant="outline"
          label={t('paying.mark.undo')}
          onPress={paidMark.undo}
        />
        <Button
          compact
          label={t('paying.mark.check')}
          busy={paidMark.checking}
          onPress={paidMark.check}
        />
      </Columns>
      <BillingTicketButton invoice={invoice} about="unconfirmed" />
    </RowCard>
  );
}
