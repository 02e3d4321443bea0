import { t } from 'i18next';
import { Linking } from 'react-native';
import { toast } from '../overlays/toast';

/** Opens the dialler. A tablet has none, so it shows the number. */
export function callProvider({ supportPhone }) {
  Linking.openURL(`tel:${supportPhone.replace(/[^\d+]/g, '')}`).catch(() =>
    toast({
      tone: 'caution',
      title: t('common.callByHand', { phone: supportPhone }),
    }),
  );
}
