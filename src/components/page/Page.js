import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, size, space } from '../../constants';
import { useSingleRun } from '../controls/useSingleRun';
import { Entrance } from '../motion/Entrance';
import { Masthead } from './Masthead';
import { SystemBar } from './SystemBar';

/**
 * A screen's frame, clear of the notch, the keyboard and the tab bar.
 * - `bar`: a TitleBar that stays in place
 * - `masthead`: a Masthead that scrolls away, as tall headers must on small phones
 * - `list`: FlatList props, for rows that follow `children`
 * - `footer`: what stays at the bottom
 */
export function Page({
  bar,
  masthead,
  list,
  footer,
  onRefresh,
  children,
  style,
  ...scrollProps
}) {
  const insets = useSafeAreaInsets();
  const underTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [refresh, refreshing] = useSingleRun(onRefresh);
  const [scrolled, setScrolled] = useState(false);
  const bottom =
    insets.bottom +
    space.gutter +
    (underTabBar ? size.tabBar + space.gutter : 0);

  const scrolling = {
    // So that a keyboard can scroll a page with no control in it.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      { paddingBottom: footer ? space.gutter : bottom },
    ],
    onScroll: ({ nativeEvent }) =>
      setScrolled(nativeEvent.contentOffset.y > space.snug),
    scrollEventThrottle: 32,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        progressViewOffset={masthead ? insets.top : 0}
        tintColor={palette.bronze}
        colors={[palette.bronze]}
      />
    ),
    ...scrollProps,
  };
  const top = (
    <>
      {masthead}
      <Entrance style={[styles.body, !list && styles.content]}>
        <View />
        {children}
      </Entrance>
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[styles.page, style]}
    >
      <SystemBar onDark />
      {bar && <Masthead>{bar}</Masthead>}
      {list ? (
        <FlatList
          {...scrolling}
          {...list}
          ListHeaderComponent={top}
          renderItem={row => (
            <View style={styles.item}>{list.renderItem(row)}</View>
          )}
        />
      ) : (
        <ScrollView {...scrolling}>{top}</ScrollView>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>{footer}</View>
      )}
      {masthead && scrolled && (
        <View style={[styles.behindStatusBar, { height: insets.top }]} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1 },
  // The empty first child turns the gap into a top margin, only when there is content.
  body: {
    gap: space.gap,
    paddingTop: space.tight,
    paddingHorizontal: space.gutter,
  },
  item: { paddingTop: space.gap, paddingHorizontal: space.gutter },
  footer: {
    gap: space.snug,
    paddingTop: space.snug,
    paddingHorizontal: space.gutter,
  },
  behindStatusBar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: palette.dusk,
  },
});
