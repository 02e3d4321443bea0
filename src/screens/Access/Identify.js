import { yupResolver } from '@hookform/resolvers/yup';
import { hashDocument, readDocument } from '@lampejo/domain/documents';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { findProviders } from '../../api/access';
import {
  Button,
  Callout,
  Field,
  useFormField,
  useSingleRun,
} from '../../components';
import { errorText } from '../../utils/errorText';
import { AccessPage } from './AccessPage';
import { documentSchema, formatDocument } from './documentForm';
import { PrivacyNote } from './PrivacyNote';

export function Identify({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [letters, setLetters] = useState();
  const [setback, setSetback] = useState();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { document: '' },
    resolver: yupResolver(documentSchema),
  });
  const field = useFormField(control, 'document');

  useEffect(() => {
    if (letters !== undefined) {
      setFocus('document');
    }
  }, [letters, setFocus]);

  const [submit, submitting] = useSingleRun(
    handleSubmit(async values => {
      const { kind, number } = readDocument(values.document);
      const identity = {
        docHash: hashDocument(number),
        document: { kind, lastFour: number.slice(-4) },
      };
      setSetback(undefined);
      const { data, error } = await dispatch(findProviders(identity.docHash));
      if (error) {
        setSetback({ text: errorText(error), retry: true });
      } else if (data.providers.length === 0) {
        setSetback({
          lead: t('access.identify.notFound'),
          text: t('access.identify.notFoundAdvice'),
        });
      } else if (navigation.isFocused()) {
        const [provider, another] = data.providers;
        navigation.navigate(another ? 'ProviderPicker' : 'SignIn', {
          identity,
          provider,
          providers: data.providers,
        });
      }
    }),
  );

  return (
    <AccessPage
      caption={t('access.slogan')}
      title={t('access.identify.title')}
      lead={t('access.identify.lead')}
      footnote={<PrivacyNote />}
    >
      <Field
        {...field}
        pill
        icon="card-account-details-outline"
        label={t('access.identify.label')}
        inputMode={letters ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="go"
        inputAccessoryViewButtonLabel={t('access.identify.continue')}
        onChangeText={text => {
          setSetback(undefined);
          field.onChangeText(formatDocument(text));
        }}
        onSubmitEditing={submit}
      />
      <Button
        variant="link"
        label={t(
          letters ? 'access.identify.useDigits' : 'access.identify.useLetters',
        )}
        onPress={() => setLetters(!letters)}
        style={styles.keyboardSwitch}
      />
      {setback && (
        <Callout
          tone="caution"
          icon="information-outline"
          lead={setback.lead}
          text={setback.text}
          spoken
        />
      )}
      <Button
        pill
        label={t(setback?.retry ? 'common.retry' : 'access.identify.continue')}
        busy={submitting}
        onPress={submit}
      />
    </AccessPage>
  );
}

const styles = StyleSheet.create({
  keyboardSwitch: { alignSelf: 'flex-start', marginVertical: -10 },
});
