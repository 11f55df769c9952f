import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LinkButton } from '@/components/LinkButton';
import { NoticeLine } from '@/components/NoticeLine';
import { useAction } from '@/src/hooks/useAction';
import { usePreference } from '@/src/hooks/usePreference';
import { useFarmView, useRoster, useSnapshot } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { concernsIn } from '@/src/records/situation';
import { hostState } from '@/src/shell/hostApi';

import { outingNotices } from './outingNotices';
import { recordNotices } from './recordNotices';

interface Link {
  label: string;
  onPress: () => unknown;
}

/** Either the whole line leads to the remedy, or links before and after its text do. */
export interface DashboardNotice {
  text: string;
  problem?: boolean;
  onPress?: () => unknown;
  before?: Link;
  after?: Link;
  /** A second way, next to a line that is one button. */
  beside?: Link | false;
  dismiss?: () => unknown;
}

function Line({ text, problem, onPress, before, after, beside, dismiss }: DashboardNotice): ReactElement {
  const t = useTranslate();
  const run = useAction(async (task: () => unknown) => task());
  const link = (one: Link | undefined): ReactElement | undefined =>
    one && <LinkButton small label={one.label} onPress={() => run(one.onPress)} />;
  return (
    <Box className="flex-row items-center">
      <Box className="flex-1">
        <NoticeLine text={text} problem={problem} onPress={onPress && (() => run(onPress))} before={link(before)}>
          {link(after)}
        </NoticeLine>
      </Box>
      {beside && <Box className="max-w-[30%] pl-2">{link(beside)}</Box>}
      {dismiss && <IconButton icon="close" size={20} label={t('notice.dismiss')} onPress={() => run(dismiss)} />}
    </Box>
  );
}

/** The most urgent notice shows, and the rest fold behind their number. */
export function Notices(): ReactElement {
  const t = useTranslate();
  const farm = useFarmView((whole) => whole, 'afterPaint');
  const snapshot = useSnapshot((whole) => whole, 'afterPaint');
  const roster = useRoster();
  const { updateReady, evictable } = useStore(hostState);
  const [quietUntil] = usePreference('evictionQuietUntil');
  const [unfolded, setUnfolded] = useState(false);

  const { today } = farm;
  const { atStake, rest } = recordNotices(t, {
    snapshot,
    roster,
    today,
    updateReady,
    evictable: today >= quietUntil && evictable,
  });
  const notices = [...atStake, ...outingNotices(t, concernsIn(farm), farm), ...rest];
  return (
    <>
      {notices.slice(0, unfolded ? undefined : 1).map((notice) => (
        <Line key={`${notice.before?.label} ${notice.text}`} {...notice} />
      ))}
      {notices.length > 1 && (
        <Tappable
          expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          className="-my-1.5 min-h-target flex-row items-center justify-center gap-1 active:opacity-60"
        >
          <AppText size="small" face="label" tone="secondary">
            {unfolded ? t('notice.fewer') : t('notice.more', { count: notices.length - 1 })}
          </AppText>
          {!unfolded && <Icon name="chevron-down" size={18} tone="secondary" />}
        </Tappable>
      )}
    </>
  );
}
