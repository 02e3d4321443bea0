import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { toastError } from '../components';
import { palette } from '../constants';
import { Launch, UnreadableData } from '../screens/Access';
import { ActiveContract } from '../store/ActiveContract';
import { selectCannotSave, selectSavedData } from '../store/device';
import { selectActiveLink } from '../store/links';
import { SignedInStack, SignedOutStack } from './Stacks';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page },
};

export function Root() {
  const savedData = useSelector(selectSavedData);
  const link = useSelector(selectActiveLink);
  const cannotSave = useSelector(selectCannotSave);

  useEffect(() => {
    if (cannotSave) {
      toastError({ code: 'storage' });
    }
  }, [cannotSave]);

  if (savedData !== 'ready') {
    return savedData === 'reading' ? <Launch /> : <UnreadableData />;
  }
  return (
    <BottomSheetModalProvider>
      {/* Each contract gets new screens, so nothing typed or shown carries over. */}
      <NavigationContainer
        key={link?.tokenId}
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
