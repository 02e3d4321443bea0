import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Home } from '../screens/Home';
import { InvoiceList, PaymentWatch } from '../screens/Invoices';
import { TabBar } from './TabBar';
import { useRedirects } from './useRedirects';

const Tab = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;

export function Tabs() {
  useRedirects();
  return (
    <>
      <PaymentWatch />
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={Home} />
        <Tab.Screen name="Invoices" component={InvoiceList} />
      </Tab.Navigator>
    </>
  );
}
