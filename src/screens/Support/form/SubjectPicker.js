import { TICKET_SUBJECTS } from '@lampejo/domain/tickets';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Columns, FieldError, Text } from '../../../components';
import { SUBJECT_ICONS } from '../subjectIcons';

export function SubjectPicker({ draft: { control, editable } }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'subject' });
  return (
    <View
      role="radiogroup"
      aria-label={t('support.form.subject')}
      style={styles.picker}
    >
      <Text variant="label">{t('support.form.subject')}</Text>
      <Columns>
        {TICKET_SUBJECTS.map(subject => (
          <Button
            key={subject}
            compact
            role="radio"
            aria-checked={subject === field.value}
            variant={subject === field.value ? 'navy' : 'outline'}
            icon={SUBJECT_ICONS[subject]}
            label={t(`support.subjects.${subject}`)}
            busy={false}
            onPress={() => editable && field.onChange(subject)}
            style={styles.subject}
          />
        ))}
      </Columns>
      {fieldState.error && <FieldError message={fieldState.error.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  subject: { minHeight: 52 },
});
