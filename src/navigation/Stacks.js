import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { accessScreens, SignInAgain } from '../screens/Access';
import { connectionScreens } from '../screens/Connection';
import { FileViewer } from '../screens/Files';
import { invoiceScreens } from '../screens/Invoices';
import { NoticeList } from '../screens/Notices';
import { Privacy } from '../screens/Profile';
import { supportScreens } from '../screens/Support';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const openScreens = { ...accessScreens, Privacy };
const contractScreens = {
  Tabs,
  SignInAgain,
  NoticeList,
  FileViewer,
  ...invoiceScreens,
  ...supportScreens,
  ...connectionScreens,
};

function HeaderlessStack({ screens }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

export const SignedOutStack = () => <HeaderlessStack screens={openScreens} />;

export const SignedInStack = () => (
  <HeaderlessStack screens={{ ...contractScreens, ...openScreens }} />
);
