import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import { LAYOUT } from '@/constants/theme';
import { atRisk, useCurrentFigures } from '@/src/hooks/useMonthFigures';
import { useTranslate } from '@/src/hooks/useTranslate';

import { Icon } from './Icon';
import { onSpaceKey } from './spaceKey';

export const TABS = [
  { route: '(home)', label: 'tab.dashboard', icon: 'home-outline', active: 'home' },
  { route: '(herd)', label: 'tab.herd', icon: 'cow', active: 'cow' },
  { route: 'log', label: 'tab.log', icon: 'plus', active: 'plus' },
  { route: 'timeline', label: 'tab.timeline', icon: 'calendar-month-outline', active: 'calendar-month' },
  { route: '(settings)', label: 'tab.settings', icon: 'cog-outline', active: 'cog' },
] as const;

function RiskBadge(): ReactElement | null {
  const t = useTranslate();
  const count = atRisk(useCurrentFigures()).length;
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('tab.atRisk', { count })}
      className="absolute right-0 top-0 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1"
    >
      <Text allowFontScaling={false} className="font-title text-[12px] leading-[18px] text-page">
        {count}
      </Text>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useTranslate();
  return (
    <View role="navigation" className="border-t border-rule bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-form flex-row self-center" style={{ height: LAYOUT.tabBar }}>
        {state.routes.map((route, index) => {
          const { label, icon, active } = TABS[index];
          const selected = index === state.index;
          const open = (): void => {
            // The tab's stack answers this by going back to its first screen.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(route.name);
          };
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={t(label)}
              aria-selected={selected}
              onPress={open}
              {...onSpaceKey(open)}
              className="flex-1 items-center justify-center active:opacity-60"
            >
              {icon === 'plus' ? (
                <View className="absolute -top-2.5 h-[50px] w-[50px] items-center justify-center rounded-full bg-ink">
                  <Icon name="plus" size={28} tone="page" />
                </View>
              ) : (
                <View className="px-2 py-0.5">
                  <Icon name={selected ? active : icon} size={31} tone={selected ? 'ink' : 'hint'} />
                  {index === 0 && <RiskBadge />}
                </View>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
