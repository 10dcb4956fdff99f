import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { TabBar } from '@/components/ui/tab-bar';

const TABS = [
  { route: 'index', label: 'planner', icon: 'calendar' },
  { route: 'workshops', label: 'workshops', icon: 'albums' },
  { route: 'library', label: 'library', icon: 'library' },
  { route: 'progress', label: 'progress', icon: 'trending-up' },
  { route: 'profile', label: 'profile', icon: 'person' },
] as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route, label, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${label}`),
            tabBarIcon: ({ focused, size }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={size}
                color={focused ? 'primary' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
