import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabButton } from '@/components/shell/TabButton';
import { useTabBadgeCounts } from '@/hooks/inbox/useTabBadgeCounts';

const TABS = [
  { routeName: 'index', href: '/', label: 'Explore', icon: 'compass' },
  { routeName: 'trips', href: '/trips', label: 'Trips', icon: 'airplane' },
  { routeName: 'deals', href: '/deals', label: 'Deals', icon: 'briefcase' },
  { routeName: 'chats', href: '/chats', label: 'Chats', icon: 'chatbubbles' },
  { routeName: 'profile', href: '/profile', label: 'Profile', icon: 'person' },
] as const;

export function TabBar({ selectedRouteName }: { selectedRouteName?: string }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const badgeCounts = useTabBadgeCounts();
  return (
    <View role="tablist" className="flex-row border-t border-line bg-page" style={{ paddingBottom: bottom }}>
      {TABS.map(({ routeName, href, label, icon }) => (
        <TabButton
          key={routeName}
          label={label}
          icon={routeName === selectedRouteName ? icon : `${icon}-outline`}
          badgeCount={badgeCounts[routeName] ?? 0}
          isSelected={routeName === selectedRouteName}
          onPress={() => router.navigate(href)}
        />
      ))}
    </View>
  );
}
