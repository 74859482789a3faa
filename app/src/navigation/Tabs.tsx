import type { Role } from '@bulbit/domain';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar, type IconName } from '../components/ui';
import type { TabName } from '../constants/routes';
import { useUnreadMessageCount } from '../hooks/chat/useUnreadMessageCount';
import { useUser } from '../hooks/core/useUser';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { ThreadsScreen } from '../screens/chat/ThreadsScreen';
import { DisputesScreen } from '../screens/job/DisputesScreen';
import { WorkScreen } from '../screens/job/WorkScreen';
import { CatalogScreen } from '../screens/material/CatalogScreen';
import { ShopScreen } from '../screens/material/ShopScreen';
import { MoreScreen } from '../screens/operator/MoreScreen';
import { OperatorOrdersScreen } from '../screens/order/OperatorOrdersScreen';
import { EarningsScreen } from '../screens/payout/EarningsScreen';
import { FeedScreen } from '../screens/pro/FeedScreen';
import { VerificationQueueScreen } from '../screens/pro/VerificationQueueScreen';
import { HomeScreen } from '../screens/request/HomeScreen';

const TABS: Record<TabName, { icon: IconName; component: ComponentType }> = {
  Home: { icon: 'home', component: HomeScreen },
  Shop: { icon: 'shopping-bag', component: ShopScreen },
  Threads: { icon: 'message-circle', component: ThreadsScreen },
  Profile: { icon: 'user', component: ProfileScreen },
  Feed: { icon: 'map-pin', component: FeedScreen },
  Work: { icon: 'briefcase', component: WorkScreen },
  Earnings: { icon: 'credit-card', component: EarningsScreen },
  VerificationQueue: { icon: 'shield', component: VerificationQueueScreen },
  Disputes: { icon: 'alert-triangle', component: DisputesScreen },
  OperatorOrders: { icon: 'truck', component: OperatorOrdersScreen },
  Catalog: { icon: 'package', component: CatalogScreen },
  More: { icon: 'more-horizontal', component: MoreScreen },
};

const TAB_NAMES_BY_ROLE: Record<Role, TabName[]> = {
  customer: ['Home', 'Shop', 'Threads', 'Profile'],
  pro: ['Feed', 'Work', 'Threads', 'Earnings', 'Profile'],
  operator: ['VerificationQueue', 'Disputes', 'OperatorOrders', 'Catalog', 'More'],
};

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

function RoleTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  const items = (state.routeNames as TabName[]).map((name) => ({
    label: t(`common.tabs.${name}`),
    icon: TABS[name].icon,
    badgeCount: name === 'Threads' ? unreadCount : 0,
    onPress: () => navigation.navigate(name),
  }));
  return <FloatingTabBar items={items} selectedIndex={state.index} />;
}

export function Tabs(): ReactElement {
  const { role } = useUser();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <RoleTabBar {...props} />}>
      {TAB_NAMES_BY_ROLE[role].map((name) => (
        <Tab.Screen key={name} name={name} component={TABS[name].component} />
      ))}
    </Tab.Navigator>
  );
}
