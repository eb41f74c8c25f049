import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/shared/i18n';
import type { TabParams } from '@/shared/routes';
import { fontFamily, useTheme } from '@/shared/theme';
import { FaultBoundary, haptics, Icon, Screen, TabHeader, useLayout } from '@/shared/ui';
import * as tabScreens from './tab-screens';

const Tab = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'Nearby', icon: 'location' },
  { name: 'Achievements', icon: 'ribbon' },
  { name: 'Leaderboard', icon: 'podium' },
] as const;

const screens = tabScreens as Partial<Record<keyof TabParams, ComponentType>>;

export function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <FaultBoundary>{children}</FaultBoundary>}
      screenListeners={{ tabPress: haptics.select }}
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? 'left' : 'bottom',
        tabBarVariant: wide ? 'material' : 'uikit',
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.actionText,
        tabBarInactiveTintColor: colors.quiet,
        tabBarActiveBackgroundColor: wide ? colors.tint : undefined,
        tabBarLabelStyle: { fontFamily: fontFamily('semibold'), fontSize: 11, lineHeight: 14 },
        tabBarStyle: wide ? undefined : { height: 56 + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screens[name] ?? Unregistered}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'actionText' : 'quiet'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const Unregistered = () => <Screen header={<TabHeader />} />;
