import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Callout } from '../../../components';
import { useContract } from '../../../store/ActiveContract';
import { draftIdFor, dropDraft, selectDraft } from '../../../store/drafts';
import { useStartTicket } from '../form/useStartTicket';

/** Takes the reply box's place. A reply that was being written moves to the new ticket. */
export function ClosedNotice({ ticket: { ticketId, subject } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const contract = useContract();
  const startTicket = useStartTicket();
  const draftId = draftIdFor({ ticketId });
  const { body, attachments } =
    useSelector(state => selectDraft(state, contract, draftId)) ?? {};
  const unsent =
    body || attachments?.length > 0 ? ` ${t('support.thread.unsent')}` : '';

  function openAnother() {
    startTicket({ subject, text: body, attachments });
    dispatch(dropDraft(contract, draftId));
  }

  return (
    <>
      <Callout icon="lock-outline" text={t('support.thread.closed') + unsent} />
      <Button
        icon="plus"
        label={t('support.thread.openAnother')}
        onPress={openAnother}
      />
    </>
  );
}
