import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ConnectionStatus } from '../screens/Connection';
import { Home } from '../screens/Home';
import { InvoiceList, PaymentWatch } from '../screens/Invoices';
import { Profile } from '../screens/Profile';
import { TicketList, useUnreadTicketCount } from '../screens/Support';
import { TabBar } from './TabBar';
import { useRedirects } from './useRedirects';

const Tab = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;

export function Tabs() {
  const unreadTickets = useUnreadTicketCount();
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
        <Tab.Screen
          name="Support"
          component={TicketList}
          options={{ tabBarBadge: unreadTickets }}
        />
        <Tab.Screen name="Connection" component={ConnectionStatus} />
        <Tab.Screen name="Profile" component={Profile} />
      </Tab.Navigator>
    </>
  );
}
