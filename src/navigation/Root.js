import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { palette } from '../constants';
import { Launch, UnreadableData } from '../screens/Access';
import { ActiveContract } from '../store/ActiveContract';
import { selectSavedData } from '../store/device';
import { selectActiveKey, selectActiveLink } from '../store/links';
import { SignedInStack, SignedOutStack } from './Stacks';
import { useSetbacks } from './useSetbacks';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page },
};

export function Root() {
  const savedData = useSelector(selectSavedData);
  const link = useSelector(selectActiveLink);
  const activeKey = useSelector(selectActiveKey);
  useSetbacks();

  if (savedData !== 'ready') {
    return savedData === 'reading' ? <Launch /> : <UnreadableData />;
  }
  return (
    <BottomSheetModalProvider>
      {/* Each contract gets new screens, so nothing typed or shown carries over. */}
      <NavigationContainer
        key={activeKey}
        theme={theme}
        documentTitle={{ enabled: false }}
      >
        {link ? (
          <ActiveContract link={link}>
            <SignedInStack />
          </ActiveContract>
        ) : (
          <SignedOutStack />
        )}
      </NavigationContainer>
    </BottomSheetModalProvider>
  );
}
