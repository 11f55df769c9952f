import { router } from 'expo-router';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ActionTile } from '@/components/ActionTile';
import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LAYOUT } from '@/constants/theme';
import { confirmThroughToday } from '@/src/actions/stays';
import { InView } from '@/src/hooks/following';
import { useAction } from '@/src/hooks/useAction';
import { useFarm, useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { useUsualDay } from '@/src/hooks/useUsualDay';
import { labelList } from '@/src/i18n/phrases';

import { QuickActions } from './QuickActions';
import { usualDayLines, usualDayTitle } from './usualDayTexts';

const MAIN = 'min-h-[56px] justify-center rounded-tile px-3 py-1.5';
const BESIDE_THE_TEXT = 150;
const LETTER_WIDTH = 7;

const openSheet = (): void => router.push('/day');

/** Never gets lower, so that nothing below it moves under a thumb. */
function HeldHeight({ children }: { children: ReactNode }): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <Box grows={22}>
      <View
        className="grow flex-row flex-wrap content-stretch gap-1.5"
        style={{ minHeight }}
        onLayout={({ nativeEvent: { layout } }) => setMinHeight((held) => Math.max(held, layout.height))}
      >
        {children}
      </View>
    </Box>
  );
}

function MainButton({ day }: { day: ReturnType<typeof useUsualDay> }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { region } = useFarm();
  const { locations } = useRoster();
  const { width, fontScale } = useWindowDimensions();
  const log = useAction(day.log);
  const room = (Math.min(width, LAYOUT.formWidth) - BESIDE_THE_TEXT) / (LETTER_WIDTH * fontScale);
  const title = usualDayTitle(t, day, today);
  const lines = usualDayLines(t, day, { region, locations, today, room });
  return (
    <Tappable
      summary={title}
      hint={lines.join('. ')}
      onPress={log}
      grows={13}
      className={`${MAIN} bg-ink active:opacity-70`}
    >
      <AppText size="body" face="title" tone="page">
        {title}
      </AppText>
      <AppText size="small" tone="page">
        {lines.join('\n')}
      </AppText>
    </Tappable>
  );
}

function LoggedLine({ className }: { className: string }): ReactElement {
  const t = useTranslate();
  return (
    <Box grows={13} className={`flex-row flex-wrap content-center items-center gap-x-2 bg-fill ${className}`}>
      <Icon name="check" />
      <AppText face="label" grows={6}>
        {t('day.done')}
      </AppText>
    </Box>
  );
}

/** What is left to log today. Once nothing is, it shrinks to the line of quick actions, but only for the next visit. */
export function TodayPanel({ anyActive }: { anyActive: boolean }): ReactElement | null {
  const t = useTranslate();
  const day = useUsualDay();
  const confirm = useAction(() => confirmThroughToday(day.stays));
  const focused = use(InView);
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const visit = focused ? today : null;
  const [openFor, setOpenFor] = useState<string | null>(null);
  if (openFor !== visit && (!focused || !day.done)) setOpenFor(visit);

  if (!anyActive && day.stays.length === 0) return null;
  if (day.done && (visit === null || openFor !== visit))
    return (
      <Box className="flex-row gap-1.5">
        <Box className="flex-1 flex-row">
          <QuickActions otherwise={<LoggedLine className="rounded-tile px-3" />} />
        </Box>
        <Box className="justify-center rounded-tile border border-outline">
          <IconButton icon="calendar-check-outline" size={22} label={t('day.title')} onPress={openSheet} />
        </Box>
      </Box>
    );

  const { rows, inDoubt } = day.repeat;
  const offers = rows.length > 0 || day.stays.length > 0;
  // The stays can be confirmed without repeating the other groups' day.
  const besideOthers = rows.length > 0 && day.stays.length > 0;
  return (
    <Box className="flex-row flex-wrap gap-1.5">
      <HeldHeight key={`${visit} ${width} ${fontScale}`}>
        {offers && <MainButton day={day} />}
        {day.done && <LoggedLine className={MAIN} />}
        <Box grows={6} className="gap-1.5">
          <ActionTile
            label={t('day.title')}
            icon={besideOthers ? undefined : 'calendar-check-outline'}
            strong={!offers && !day.done}
            onPress={openSheet}
          />
          {besideOthers && <ActionTile label={t('stay.confirm')} onPress={confirm} />}
        </Box>
        {inDoubt.length > 0 && (
          <AppText size="small" face="label" className="w-full">
            {t('day.inDoubt', { names: labelList(inDoubt.map(({ category }) => category)) })}
          </AppText>
        )}
      </HeldHeight>
      <QuickActions />
    </Box>
  );
}
