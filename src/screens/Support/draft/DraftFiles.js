import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  Button,
  Columns,
  FieldError,
  IconButton,
  IconTile,
  Row,
  RowGroup,
} from '../../../components';
import { radius } from '../../../constants';
import { useServices } from '../../../services';
import { bytesText } from '../../../utils/numberText';

export const fileFaultText = ({ fileName, reason }) =>
  t(`support.files.faults.${reason}`, { name: fileName });

function Preview({ path, mimeType }) {
  const { files } = useServices();
  const [uri, setUri] = useState();
  useEffect(() => {
    files.locate(path).then(setUri, () => {});
  }, [files, path]);

  if (!mimeType.startsWith('image/')) {
    return <IconTile icon="file-pdf-box" tone="bad" />;
  }
  return (
    <View aria-hidden>
      <IconTile icon="image-outline" />
      {uri && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={[StyleSheet.absoluteFill, styles.thumbnail]}
        />
      )}
    </View>
  );
}

/** The files of a draft, and why any were turned down. */
export function DraftFiles({
  attachments: { list, refused, remove, editable },
}) {
  return (
    <>
      {list.length > 0 && (
        <RowGroup>
          {list.map(({ path, name, mimeType, sizeBytes }, index) => (
            <Row
              key={path}
              leading={<Preview path={path} mimeType={mimeType} />}
              brief
              title={name}
              detail={bytesText(sizeBytes)}
              trailing={
                <IconButton
                  icon="close"
                  label={t('support.files.remove', { name })}
                  disabled={!editable}
                  onPress={() => remove(index)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {refused.length > 0 && (
        <FieldError message={refused.map(fileFaultText).join('\n')} />
      )}
    </>
  );
}

const SOURCES = { gallery: 'image-outline', documents: 'paperclip' };

export function PickerButtons({ attachments: { pick, canAdd }, onPicked }) {
  return (
    <Columns>
      {Object.entries(SOURCES).map(([source, icon]) => (
        <Button
          key={source}
          compact
          variant="outline"
          icon={icon}
          label={t(`support.files.${source}`)}
          disabled={!canAdd}
          onPress={() => pick(source).then(onPicked)}
        />
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.icon },
});
