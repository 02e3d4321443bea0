import { MAX_ATTACHMENTS } from '@lampejo/domain/tickets';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Callout,
  Field,
  Page,
  RowCard,
  Text,
  TitleBar,
  toast,
  useContractName,
  useFormField,
} from '../../../components';
import { palette } from '../../../constants';
import { DraftFiles, PickerButtons } from '../draft/DraftFiles';
import { lengthFigures } from '../draft/schemas';
import { SendStatus } from '../draft/SendStatus';
import { useAttachments } from '../draft/useAttachments';
import { useDraft } from '../draft/useDraft';
import { SubjectPicker } from './SubjectPicker';

/** Its params, `subject`, `body` and `invoiceId`, fill in a draft that does not exist yet. */
export function NewTicket({ navigation, route }) {
  const { t } = useTranslation();
  const draft = useDraft({ prefill: route.params, onSent });
  const attachments = useAttachments(draft);
  const body = useFormField(draft.control, 'body');
  const [subject, findings] = useWatch({
    control: draft.control,
    name: ['subject', 'findings'],
  });

  function onSent({ ticketId }) {
    if (navigation.isFocused()) {
      navigation.replace('TicketThread', { ticketId });
    } else {
      toast({ title: t('support.form.sent') });
    }
  }

  return (
    <Page
      bar={
        <TitleBar
          title={t('support.form.title')}
          subtitle={useContractName()}
        />
      }
      footer={
        <>
          <SendStatus draft={draft} />
          <Button
            label={t(draft.failure ? 'common.retry' : 'support.form.send')}
            disabled={Boolean(draft.barred) || attachments.picking}
            onPress={draft.send}
          />
        </>
      }
    >
      <SubjectPicker draft={draft} />
      {subject === 'no_connection' && !findings && (
        <RowCard
          icon="wifi-alert"
          title={t('support.form.diagnose')}
          detail={t('support.form.diagnoseDetail')}
          onPress={() => navigation.navigate('Diagnosis')}
        />
      )}
      <Field
        {...body}
        multiline
        label={t('support.form.description')}
        hint={t('support.form.counter', lengthFigures(body.value))}
        readOnly={!draft.editable}
        inputStyle={styles.description}
      />
      <Text variant="label">
        {t('support.files.title', {
          used: attachments.list.length,
          max: MAX_ATTACHMENTS,
        })}
      </Text>
      {subject === 'billing' && attachments.list.length === 0 && (
        <Callout
          tone="news"
          icon="file-check-outline"
          text={t('support.form.receiptHint')}
        />
      )}
      <DraftFiles attachments={attachments} />
      <PickerButtons attachments={attachments} />
      <Text variant="small" color={palette.quiet}>
        {t('support.files.hint')}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 150, maxHeight: 220, verticalAlign: 'top' },
});
