import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Field, IconButton, useFormField } from '../../../components';
import { size, space } from '../../../constants';
import { DraftFiles, PickerButtons } from '../draft/DraftFiles';
import { SendStatus } from '../draft/SendStatus';
import { useAttachments } from '../draft/useAttachments';
import { useDraft } from '../draft/useDraft';

const SHORT_REPLY = 20;

export function ReplyBox({ ticket: { ticketId } }) {
  const { t } = useTranslation();
  const draft = useDraft({ ticketId });
  const attachments = useAttachments(draft);
  const body = useFormField(draft.control, 'body');
  const [attaching, setAttaching] = useState(false);
  const hasFiles = attachments.list.length > 0;
  const isShort = body.value.length < SHORT_REPLY && !body.value.includes('\n');

  return (
    <>
      {(hasFiles || attachments.refused.length > 0) && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.files}
          contentContainerStyle={styles.spaced}
        >
          <DraftFiles attachments={attachments} />
        </ScrollView>
      )}
      {attaching && (
        <PickerButtons
          attachments={attachments}
          onPicked={() => setAttaching(false)}
        />
      )}
      <SendStatus draft={draft} />
      <View style={[styles.line, styles.spaced]}>
        <Field
          {...body}
          pill
          hideLabel
          multiline
          rows={isShort ? 1 : 4}
          label={t('support.thread.reply')}
          placeholder={t('support.thread.reply')}
          readOnly={!draft.editable}
          trailing={
            <IconButton
              icon="paperclip"
              label={t('support.files.attach')}
              disabled={!draft.editable}
              onPress={() => setAttaching(!attaching)}
            />
          }
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          variant="navy"
          icon={draft.failure ? 'refresh' : 'send'}
          label={t(draft.failure ? 'common.retry' : 'support.thread.send')}
          disabled={
            Boolean(draft.barred) ||
            attachments.picking ||
            !(hasFiles || body.value.trim())
          }
          onPress={draft.send}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.snug },
  files: { maxHeight: 170 },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
  input: { maxHeight: 120, alignSelf: 'center', paddingRight: 0 },
  send: { width: size.button, height: size.button },
});
