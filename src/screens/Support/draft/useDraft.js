import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';
import { sendDraft } from '../../../api/sendDraft';
import { useSingleRun } from '../../../components';
import { useContract } from '../../../store/ActiveContract';
import { draftIdFor, saveDraft, selectDraft } from '../../../store/drafts';
import { replySchema, ticketSchema } from './schemas';
import { useReasonNotToWrite } from './useReasonNotToWrite';

const BLANK = { body: '', attachments: [] };

/** A form whose every change is saved on the phone: a reply to `ticketId`, or else a new ticket. */
export function useDraft({ ticketId, prefill, onSent }) {
  const dispatch = useDispatch();
  const store = useStore();
  const contract = useContract();
  const draftId = draftIdFor({ ...prefill, ticketId });
  const barred = useReasonNotToWrite();
  const [progress, setProgress] = useState();
  const [failure, setFailure] = useState();
  const { control, handleSubmit, reset, watch } = useForm({
    defaultValues: {
      ...BLANK,
      ...prefill,
      ...selectDraft(store.getState(), contract, draftId),
    },
    resolver: yupResolver(ticketId ? replySchema : ticketSchema),
  });

  useEffect(() => {
    const { unsubscribe } = watch(
      (values, { name }) =>
        name && dispatch(saveDraft(contract, draftId, values)),
    );
    return unsubscribe;
  }, [watch, contract, draftId, dispatch]);

  const [send, sending] = useSingleRun(
    handleSubmit(async values => {
      setFailure(undefined);
      setProgress(undefined);
      await dispatch(saveDraft(contract, draftId, values));
      const { data, error } = await dispatch(
        sendDraft({ contract, draftId, ticketId, onProgress: setProgress }),
      );
      setFailure(error);
      if (data) {
        reset(BLANK);
        onSent?.(data);
      }
    }),
  );

  return {
    control,
    send,
    sending,
    progress,
    failure,
    barred,
    editable: !barred && !sending,
  };
}
