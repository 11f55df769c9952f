import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LAYOUT } from '@/constants/theme';
import { timelineView } from '@/src/actions/timeline';
import { useBadgeCount } from '@/src/hooks/useFigures';
import { useLowerThan } from '@/src/hooks/useScreenHeight';
import { useTranslate } from '@/src/hooks/useTranslate';

import { Box } from './base/Box';
import { Tappable } from './base/Tappable';
import { Words } from './base/Words';
import { Icon } from './Icon';

export const TABS = [
  { route: '(home)', label: 'tab.dashboard', icon: 'home-outline', active: 'home' },
  { route: '(herd)', label: 'tab.herd', icon: 'cow', active: 'cow' },
  { route: 'log', label: 'tab.log', icon: 'plus', active: 'plus' },
  { route: 'timeline', label: 'tab.timeline', icon: 'calendar-month-outline', active: 'calendar-month' },
  { route: '(settings)', label: 'tab.settings', icon: 'cog-outline', active: 'cog' },
] as const;

function RiskBadge({ count }: { count: number }): ReactElement {
  return (
    <Box className="absolute right-0 top-0 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1">
      <Words fixed className="font-title text-[12px] leading-[18px] text-page">
        {count}
      </Words>
    </Box>
  );
}

export function TabBar({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactElement {
  const insets = useSafeAreaInsets();
  const t = useTranslate();
  const atRisk = useBadgeCount();
  const selecting = useStore(timelineView, (view) => view.selection !== null);
  // A phone held sideways has no room for both bars.
  if (useLowerThan(LAYOUT.sideways) && selecting && state.routes[state.index].name === 'timeline')
    return <Box className="bg-page" style={{ height: insets.bottom }} />;
  return (
    <Box
      role="navigation"
      className="unprinted relative border-t border-rule bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      <Box role="tablist" className="w-full max-w-[1000px] flex-row self-center" style={{ height: LAYOUT.tabBar }}>
        {state.routes.map((route, index) => {
          const { label, icon, active } = TABS[index];
          const selected = index === state.index;
          const warns = index === 0 && atRisk > 0;
          const open = (): void => {
            // The tab's stack answers this by going back to its first screen.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(route.name);
          };
          return (
            <Tappable
              key={route.key}
              role="tab"
              summary={t(label)}
              hint={warns ? t('tab.atRisk', { count: atRisk }) : undefined}
              on={selected}
              onPress={open}
              className="flex-1 items-center justify-center active:opacity-60"
            >
              {icon === 'plus' ? (
                <Box className="-mt-[28px] h-[50px] w-[50px] items-center justify-center rounded-full bg-ink md:-mt-5">
                  <Icon name="plus" size={28} tone="page" />
                </Box>
              ) : (
                <Box className="relative px-2">
                  <Icon name={selected ? active : icon} size={30} tone={selected ? 'ink' : 'hint'} />
                  {warns && <RiskBadge count={atRisk} />}
                </Box>
              )}
              <Words
                fixed
                className={`hidden text-[12px] leading-[18px] md:flex ${selected ? 'font-title text-ink' : 'font-book text-secondary'}`}
              >
                {t(label)}
              </Words>
            </Tappable>
          );
        })}
      </Box>
    </Box>
  );
}
