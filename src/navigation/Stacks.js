import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { accessScreens, SignInAgain } from '../screens/Access';
import { invoiceScreens } from '../screens/Invoices';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const openScreens = { ...accessScreens };
const contractScreens = {
  Tabs,
  SignInAgain,
  ...invoiceScreens,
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
