import { BottomTabBar, Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../i18n/strings';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useOptionalProfile } from '../profile/profile-context';
import { useAccess } from '../subscriptions/use-access';
import { shellStrings } from './strings';

const TAB_BAR_HEIGHT = 64;

/** The navigator renders its bar again, with the same props, after every navigation. */
const MemoizedTabBar = memo(BottomTabBar);

function buildTabOptions(title: string, icon: IconSource): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'ink' : 'muted'} />,
    // Like the system's tab bars, the label keeps its size so that five tabs fit.
    tabBarLabel: ({ focused }) => (
      <Text variant={focused ? 'label' : 'caption'} allowFontScaling={false} style={{ fontSize: 11 }}>
        {title}
      </Text>
    ),
  };
}

export function TabsLayout(): ReactNode {
  const t = useStrings(shellStrings);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasProfile = useOptionalProfile() !== null;
  const hasBusiness = useAccess().capabilities.businessRead;

  return (
    <Tabs
      tabBar={(props) => <MemoizedTabBar {...props} insets={insets} />}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 4,
          borderTopColor: colors.line,
          backgroundColor: colors.surface,
        },
      }}
    >
      <Tabs.Protected guard={hasProfile}>
        <Tabs.Screen name="index" options={buildTabOptions(t('tab.today'), Sun)} />
        <Tabs.Screen name="progress" options={buildTabOptions(t('tab.progress'), ChartLine)} />
      </Tabs.Protected>
      <Tabs.Screen name="community" options={buildTabOptions(t('tab.community'), Users)} />
      <Tabs.Protected guard={hasProfile && hasBusiness}>
        <Tabs.Screen name="business" options={buildTabOptions(t('tab.business'), Briefcase)} />
      </Tabs.Protected>
      <Tabs.Screen name="me" options={buildTabOptions(t('tab.me'), CircleUserRound)} />
    </Tabs>
  );
}
