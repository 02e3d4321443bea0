import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '../../../components';
import { palette } from '../../../constants';

/** The codes as text to select, since Android's clipboard can fail without saying so. */
export function VisibleCodes({ pixCode, boletoDigits }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const codes = [
    [t('paying.pixLabel'), pixCode],
    [t('paying.boletoLabel'), boletoDigits],
  ].filter(([, code]) => code);
  if (codes.length === 0) {
    return null;
  }

  return (
    <>
      <Button
        compact
        variant="outline"
        icon={shown ? 'eye-off-outline' : 'eye-outline'}
        label={t(shown ? 'paying.hideCodes' : 'paying.showCodes')}
        onPress={() => setShown(!shown)}
      />
      {shown && (
        <Card>
          {codes.map(([label, code]) => (
            <View key={label}>
              <Text variant="eyebrow" color={palette.quiet}>
                {label}
              </Text>
              <Text selectable tabular>
                {code}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
