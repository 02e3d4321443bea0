import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { IconButton } from './IconButton';

export function PasswordField(props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
