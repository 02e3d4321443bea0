import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space } from '../../../constants';
import { useServices } from '../../../services';
import { ContractChoices } from './ContractChoices';

const LONG_LIST = 6;
// A list that can be searched keeps its full height, which leaves the field above the keyboard.
const FULL_HEIGHT = { enableDynamicSizing: false, snapPoints: ['100%'] };

// The library's own parts speak English to screen readers.
const Backdrop = props => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
    accessibilityLabel={t('common.close')}
    accessibilityHint={t('home.switcher.closeHint')}
  />
);
const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => <View style={styles.handle} />;

export function ContractSheet({ ref, links, active, onAdd }) {
  const insets = useSafeAreaInsets();
  const { backButton } = useServices();
  const [open, setOpen] = useState(false);
  const searchable = links.length >= LONG_LIST;

  useEffect(
    () =>
      open ? backButton.intercept(() => ref.current.dismiss()) : undefined,
    [open, backButton, ref],
  );

  return (
    <BottomSheetModal
      ref={ref}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + space.wide}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={index => setOpen(index >= 0)}
      {...(searchable && FULL_HEIGHT)}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        <View
          aria-modal
          role="dialog"
          aria-label={t('home.switcher.title')}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + space.wide },
          ]}
        >
          <ContractChoices
            {...{ links, active, searchable, onAdd }}
            onDone={() => ref.current?.dismiss()}
          />
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.gap,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  content: { gap: space.gap, paddingHorizontal: space.gutter },
});
