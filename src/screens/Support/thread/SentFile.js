import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { PDF } from '../../../api/download';
import { Icon, RowCard, Tappable, useSavedFile } from '../../../components';
import { palette, radius } from '../../../constants';
import { plainText } from '../../../utils/names';
import { bytesText } from '../../../utils/numberText';

/** Where an attachment is saved. Its own name is any text, so the path takes only its letters and digits. */
function sourceOf({ attachmentId, fileName, mimeType, url }) {
  const stem =
    plainText(fileName)
      .replace(/\.\w+$/, '')
      .match(/[a-z\d]+/g)
      ?.join('-')
      .slice(0, 60) ?? 'anexo';
  return {
    url,
    mimeType,
    path: `attachments/${attachmentId}/${stem}.${mimeType.split('/')[1]}`,
  };
}

function Thumbnail({ attachment: { attachmentId, url }, ...props }) {
  const { file, error } = useSavedFile({
    url: `${url}?thumbnail=true`,
    path: `thumbnails/${attachmentId}.jpeg`,
    mimeType: 'image/jpeg',
  });
  return (
    <Tappable style={styles.thumbnail} {...props}>
      {file ? (
        <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon
          name={error ? 'image-off-outline' : 'image-outline'}
          size={32}
          color={palette.bronze}
        />
      )}
    </Tappable>
  );
}

export function SentFile({ attachment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileName, mimeType, sizeBytes, state } = attachment;
  if (state !== 'stored') {
    return (
      <RowCard
        icon={state === 'fetching' ? 'timer-sand' : 'file-alert-outline'}
        tone="neutral"
        brief
        title={fileName}
        detail={t(`support.files.${state}`)}
      />
    );
  }

  const opening = {
    'aria-label': t('support.files.open', { name: fileName }),
    onPress: () =>
      navigation.navigate('FileViewer', {
        title: fileName,
        source: sourceOf(attachment),
      }),
  };
  return mimeType === PDF ? (
    <RowCard
      icon="file-pdf-box"
      tone="bad"
      brief
      title={fileName}
      detail={bytesText(sizeBytes)}
      trailing={null}
      {...opening}
    />
  ) : (
    <Thumbnail attachment={attachment} {...opening} />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.icon,
    backgroundColor: palette.sand,
    overflow: 'hidden',
  },
});
