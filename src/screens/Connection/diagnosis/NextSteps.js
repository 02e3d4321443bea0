import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useLink } from '../../../store/ActiveContract';
import { TrustUnlockButton, useSavedBills } from '../../Invoices';
import { useStartTicket } from '../../Support';
import { findingsText } from './findingsText';

/** The one thing that helps, over the way to go if it does not. */
export function NextSteps({ report, repeated, onCheckAgain }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startTicket = useStartTicket();
  const { trustUnlock } = useLink();
  const invoiceId = useSavedBills()?.next?.invoiceId;

  const openTicket = () =>
    startTicket({
      subject: 'no_connection',
      findings: findingsText(report, repeated),
    });
  const again = ['again', onCheckAgain];
  const ticket = ['ticket', openTicket];
  const ticketAnyway = ['ticketAnyway', openTicket];
  const pay = [
    'outcomes.debt.action',
    () => navigation.navigate('InvoiceDetail', { invoiceId }),
  ];
  const [first, second] = {
    debt: [invoiceId ? pay : again, ticketAnyway],
    cancelled: [ticket],
    blocked: [ticket, again],
    outage: [['outcomes.outage.action', navigation.goBack], ticketAnyway],
    down: repeated ? [ticket, again] : [again, ticket],
    fine: [
      ['outcomes.fine.action', () => navigation.navigate('SpeedTest')],
      ticketAnyway,
    ],
    unknown: [again, ticket],
    phoneOffline: [again],
    expired: [
      ['outcomes.expired.action', () => navigation.navigate('SignInAgain')],
    ],
  }[report.outcome].map(([key, onPress]) => ({
    label: t(`diagnosis.${key}`),
    onPress,
  }));

  return (
    <>
      <Button {...first} />
      {report.outcome === 'debt' && trustUnlock?.available ? (
        <TrustUnlockButton variant="outline" onUnlocked={onCheckAgain} />
      ) : (
        second && <Button variant="outline" {...second} />
      )}
    </>
  );
}
