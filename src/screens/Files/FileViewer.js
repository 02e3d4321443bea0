import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PDF } from '../../api/download';
import {
  Bone,
  EmptyState,
  IconButton,
  LoadFailure,
  Masthead,
  Skeleton,
  SystemBar,
  TitleBar,
  toastShareFailure,
  useSavedFile,
} from '../../components';
import { palette, space } from '../../constants';
import { useServices } from '../../services';
import { ZoomableImage } from './ZoomableImage';

function Content({ saved, title }) {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const [unreadable, setUnreadable] = useState(false);
  const { file, error } = saved;

  if (error) {
    return <LoadFailure query={saved} />;
  }
  if (!file) {
    return (
      <Skeleton style={styles.padded}>
        <Bone height={380} />
      </Skeleton>
    );
  }
  if (unreadable) {
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="caution"
        title={t('common.file.unreadable')}
        message={t('common.file.unreadableAdvice')}
      />
    );
  }
  const Viewer = file.mimeType === PDF ? PdfView : ZoomableImage;
  return (
    <Viewer
      uri={file.uri}
      label={title}
      onError={() => setUnreadable(true)}
      style={styles.fill}
    />
  );
}

/** Shows a PDF or an image full screen. It takes a `title` and a `source`: `{url, path, mimeType}`. */
export function FileViewer({ route }) {
  const { t } = useTranslation();
  const { share } = useServices();
  const { bottom } = useSafeAreaInsets();
  const { title, source } = route.params;
  const saved = useSavedFile(source);
  const action = saved.file && (
    <IconButton
      variant="glass"
      icon="share-variant-outline"
      label={t('common.file.share')}
      onPress={() => share.file(saved.file).catch(toastShareFailure)}
    />
  );

  return (
    <View style={[styles.fill, { paddingBottom: bottom }]}>
      <SystemBar onDark />
      <Masthead>
        <TitleBar closes title={title} action={action} />
      </Masthead>
      <Content saved={saved} title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: palette.page },
  padded: { padding: space.gutter },
});
