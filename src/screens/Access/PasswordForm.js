import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import {
  Button,
  Callout,
  callProvider,
  PasswordField,
  toast,
  useAnnouncement,
  useAsk,
  useFormField,
  useSingleRun,
} from '../../components';
import { errorText } from '../../utils/errorText';
import { useLockout } from './useLockout';

const schema = object({
  password: string().required(() => t('access.signIn.empty')),
});

// A space may be part of the password, so it is pointed out and never trimmed.
function wrongPasswordText(password, { attemptsLeft }) {
  const wrong = t('access.signIn.wrong', { count: attemptsLeft });
  return password === password.trim()
    ? wrong
    : `${wrong} ${t('common.edgeSpace')}`;
}

export function PasswordForm({ provider, onSubmit }) {
  const ask = useAsk();
  const [timeLeft, lockFor] = useLockout();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { password: '' },
    resolver: yupResolver(schema),
  });
  const field = useFormField(control, 'password');
  useAnnouncement(timeLeft && t('access.signIn.locked'));
  const failure = formState.errors.root?.message;

  const [submit, submitting] = useSingleRun(
    handleSubmit(async ({ password }) => {
      const { error, incomplete } = await onSubmit(password);
      if (error?.code === 'wrong_password') {
        setError('password', { message: wrongPasswordText(password, error) });
      } else if (error?.code === 'locked') {
        lockFor(error.retryAfterSeconds);
      } else if (error) {
        setError('root', { message: errorText(error) });
      } else if (incomplete) {
        toast({
          tone: 'caution',
          title: t('access.signIn.incomplete'),
          hint: t('access.signIn.incompleteAdvice'),
        });
      }
    }),
  );

  async function advise() {
    const calling = await ask({
      icon: 'lock-question',
      title: t('access.signIn.noPasswordTitle'),
      message: t('access.signIn.noPasswordAdvice', {
        name: provider.name,
        phone: provider.supportPhone,
      }),
      confirmLabel: t('common.call'),
      cancelLabel: t('common.close'),
    });
    if (calling) {
      callProvider(provider);
    }
  }

  return (
    <>
      <PasswordField
        {...field}
        pill
        autoFocus
        icon="lock-outline"
        label={t('access.signIn.label')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={timeLeft ? undefined : submit}
      />
      {timeLeft && (
        <Callout
          tone="bad"
          icon="lock-clock"
          lead={t('access.signIn.locked')}
          text={t('access.signIn.lockedFor', timeLeft)}
        />
      )}
      {failure && (
        <Callout
          tone="caution"
          icon="information-outline"
          text={failure}
          spoken
        />
      )}
      <Button
        pill
        label={t(failure ? 'common.retry' : 'common.signIn')}
        busy={submitting}
        disabled={Boolean(timeLeft)}
        onPress={submit}
      />
      <Button
        variant="link"
        label={t('access.signIn.noPassword')}
        busy={false}
        onPress={advise}
      />
    </>
  );
}
