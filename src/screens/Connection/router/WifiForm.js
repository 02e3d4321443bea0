import { subnetOf } from '@lampejo/domain/wifi';
import { t } from 'i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  Columns,
  Callout,
  Card,
  Field,
  PasswordField,
  SignInButton,
  Text,
  useFormField,
} from '../../../components';
import { palette } from '../../../constants';
import { selectOffline } from '../../../store/device';
import { useLeaveQuestion } from './useLeaveQuestion';
import { useSaveWifi } from './useSaveWifi';
import { useWifiForm } from './useWifiForm';

function WifiField({ as: Input = Field, name, control, onChanged, ...props }) {
  const field = useFormField(control, name);
  return (
    <Input
      {...field}
      label={t(`router.fields.${name}`)}
      autoCorrect={false}
      autoComplete="off"
      onChangeText={text => {
        field.onChangeText(text);
        onChanged?.();
      }}
      {...props}
    />
  );
}

export function WifiForm({ current }) {
  const offline = useSelector(selectOffline);
  const form = useWifiForm(current);
  const { save, saving, outcome } = useSaveWifi(form, current);
  const changed = Object.keys(form.changes).length > 0;
  const faulty = Object.keys(form.formState.errors).length > 0;
  useLeaveQuestion(changed && !saving && !outcome?.mayBeApplied);

  const shared = { control: form.control, readOnly: offline || saving };
  // Either end can be what makes the other wrong.
  const address = {
    ...shared,
    inputMode: 'decimal',
    onChanged: () => form.trigger(['dhcpStart', 'dhcpEnd']),
  };

  return (
    <>
      {offline && !outcome && (
        <Callout icon="cloud-off-outline" text={t('router.offline')} />
      )}
      <Card>
        <WifiField {...shared} name="ssid" autoCapitalize="none" />
        <WifiField
          {...shared}
          name="password"
          as={PasswordField}
          hint={t('router.passwordHint')}
        />
      </Card>
      <Card>
        <Columns>
          <WifiField {...address} name="dhcpStart" />
          <WifiField {...address} name="dhcpEnd" />
        </Columns>
        <Text variant="small" color={palette.quiet}>
          {t('router.subnet', { subnet: subnetOf(current.lanCidr) })}
        </Text>
      </Card>
      {outcome && <Callout {...outcome.callout} spoken />}
      <SignInButton />
      <Button
        label={t('router.save')}
        busy={saving}
        disabled={offline || !changed || faulty}
        onPress={save}
      />
    </>
  );
}
