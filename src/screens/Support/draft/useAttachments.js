import { MAX_ATTACHMENTS } from '@lampejo/domain/tickets';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../services';
import { useContract } from '../../../store/ActiveContract';
import { discardAttachment, keepAttachment } from '../../../store/drafts';

/** A draft's files: the `list`, `pick('gallery' | 'documents')`, `remove(index)`, and what was `refused`. */
export function useAttachments({ control, editable }) {
  const dispatch = useDispatch();
  const contract = useContract();
  const { pickers } = useServices();
  const {
    fields: list,
    append,
    remove,
  } = useFieldArray({ control, name: 'attachments' });
  const [refused, setRefused] = useState([]);
  const [picking, setPicking] = useState(false);
  const room = MAX_ATTACHMENTS - list.length;

  async function keepAll(picked) {
    const kept = [];
    const errors = [];
    for (const file of picked) {
      const { attachment, error } =
        kept.length < room
          ? await dispatch(keepAttachment(contract, file))
          : { error: { fileName: file.name, reason: 'too_many' } };
      (error ? errors : kept).push(error ?? attachment);
    }
    append(kept, { shouldFocus: false });
    return errors;
  }

  return {
    list,
    refused,
    editable,
    picking,
    canAdd: editable && room > 0 && !picking,

    async pick(source) {
      setPicking(true);
      setRefused(
        await pickers[source](room).then(keepAll, () => [{ reason: 'picker' }]),
      );
      setPicking(false);
    },

    remove(index) {
      dispatch(discardAttachment(list[index]));
      remove(index);
      setRefused([]);
    },
  };
}
