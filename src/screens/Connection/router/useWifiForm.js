import { yupResolver } from '@hookform/resolvers/yup';
import {
  subnetOf,
  WIFI_FIELDS,
  wifiChanges,
  wifiFaults,
} from '@lampejo/domain/wifi';
import { t } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { object, string } from 'yup';

export const faultText = (fault, { lanCidr }) =>
  t(`router.faults.${fault}`, {
    subnet: subnetOf(lanCidr),
    router: lanCidr.split('/')[0],
  });

const checkedField = string().test(
  'wifi',
  (value, { path, parent, options: { context: current }, createError }) => {
    const fault = wifiFaults(wifiChanges(parent, current), current)[path];
    return !fault || createError({ message: faultText(fault, current) });
  },
);

const schema = object(
  Object.fromEntries(WIFI_FIELDS.map(field => [field, checkedField])),
);

export const valuesOf = ({ ssid, dhcpStart, dhcpEnd }) => ({
  ssid,
  password: '',
  dhcpStart,
  dhcpEnd,
});

/** The form over the router's `current` settings, with the `changes` that it holds. */
export function useWifiForm(current) {
  const form = useForm({
    mode: 'onChange',
    context: current,
    resolver: yupResolver(schema),
    values: valuesOf(current),
    // A refresh must not take back what is being typed.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  return {
    ...form,
    changes: wifiChanges(useWatch({ control: form.control }), current),
  };
}
