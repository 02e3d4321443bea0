import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { useContract } from '../../../store/ActiveContract';
import { draftIdFor, saveDraft, selectDraft } from '../../../store/drafts';

/**
 * Returns a function that opens the form with a `subject` and some `text` or
 * `findings` added to whatever was already typed there. New findings replace old ones.
 */
export function useStartTicket() {
  const store = useStore();
  const navigation = useNavigation();
  const contract = useContract();

  return ({ subject, findings, text = findings, attachments = [] }) => {
    const draft = {
      body: '',
      attachments: [],
      ...selectDraft(store.getState(), contract, draftIdFor()),
    };
    const typed =
      findings && draft.findings
        ? draft.body.replace(draft.findings, '')
        : draft.body;
    store.dispatch(
      saveDraft(contract, draftIdFor(), {
        subject,
        findings,
        body: [typed.trim(), text].filter(Boolean).join('\n\n'),
        attachments: [...draft.attachments, ...attachments],
      }),
    );
    // A form lower in the stack holds the old values, so it gives way to a new one.
    navigation.popTo('Tabs');
    navigation.navigate('NewTicket');
  };
}
