import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Bone, Callout, Skeleton, Text } from '../../../components';
import { palette, radius, space } from '../../../constants';
import { noPixText, pixCaveats } from './billNotes';
import { useReadyPix } from './usePix';

const LARGEST = 360;
const SMALLEST = 220;
const AROUND_THE_CODE = 400;
// Cameras need a white margin about four modules wide.
const QUIET_ZONE = 24;

/** The bill's QR code with its instructions and `children`, or why there is none. */
export function QrPanel({ invoice, children }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { offer, error } = useReadyPix(invoice);
  const side = Math.min(
    LARGEST,
    width - 2 * space.wide,
    Math.max(SMALLEST, height - AROUND_THE_CODE),
  );

  if (error) {
    return (
      <View style={styles.wide}>
        <Callout tone="caution" icon="qrcode-remove" text={noPixText(error)} />
      </View>
    );
  }
  if (!offer) {
    return (
      <Skeleton>
        <Bone onDark width={side} height={side} />
      </Skeleton>
    );
  }
  const caveats = pixCaveats(offer, invoice);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('paying.qr.label')}
        style={styles.paper}
      >
        <QRCode value={offer.code} size={side - 2 * QUIET_ZONE} />
      </View>
      <View>
        <Text variant="subheading" color={palette.paper} centered>
          {t('paying.qr.title')}
        </Text>
        <Text variant="note" color={palette.quietOnDark} centered>
          {t('paying.qr.lead')}
        </Text>
        {caveats !== '' && (
          <Text variant="label" color={palette.spark} centered>
            {caveats}
          </Text>
        )}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  wide: { alignSelf: 'stretch' },
  paper: {
    padding: QUIET_ZONE,
    borderRadius: radius.header,
    backgroundColor: palette.paper,
  },
});
