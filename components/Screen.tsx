import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT, TEXT_SIZES } from '@/constants/theme';
import { useLowerThan } from '@/src/hooks/useScreenHeight';
import { useTranslate } from '@/src/hooks/useTranslate';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { KeyboardRoom } from './base/KeyboardRoom';
import { roomForWords } from './base/room';
import { Scroller } from './base/Scroller';
import { Bounded } from './Bounded';
import { IconButton } from './IconButton';
import { ToastBar } from './ToastBar';

interface Props {
  title: string;
  context?: string;
  onBack?: () => void;
  /** Stands in the place of the title and its context. */
  titleControl?: ReactNode;
  /** Controls beside the title. */
  aside?: ReactNode;
  /** Stays in view below the title while the rest scrolls. */
  pinned?: ReactNode;
  wide?: boolean;
  /** The content joins what is pinned, as rows do their headings. */
  flush?: boolean;
  /** Gives the content all the height that it can. */
  tight?: boolean;
  /** For a screen without the tab bar, which otherwise keeps clear of the home bar. */
  standalone?: boolean;
  /** Words above the footer. They scroll rather than take the screen. */
  summary?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  context,
  onBack,
  titleControl,
  aside,
  pinned,
  wide = false,
  flush = false,
  tight = false,
  standalone = false,
  summary,
  footer,
  children,
}: Props): ReactElement {
  const t = useTranslate();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const contextScrolls = useLowerThan(LAYOUT.sideways);
  const contextLine = !!context && !titleControl && <AppText tone="secondary">{context}</AppText>;
  const column = `w-full self-center px-page ${wide ? 'max-w-wide' : 'max-w-form'}`;
  return (
    <KeyboardRoom>
      <Box
        role="main"
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: standalone ? bottom : 0 }}
      >
        <Box className="border-b border-rule">
          <Box
            className={`flex-row flex-wrap items-center ${tight ? 'gap-1.5 py-0.5' : 'min-h-[64px] py-2'} ${column}`}
          >
            {onBack && (
              <Box className="-ml-2.5">
                <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
              </Box>
            )}
            {titleControl ? (
              <Box role="group" aria-label={title} grows={11}>
                {titleControl}
              </Box>
            ) : (
              <Box grows={Math.max(7.5, roomForWords(title, TEXT_SIZES.title[0]))}>
                <AppText heading={1} size="title" face="title">
                  {title}
                </AppText>
                {!contextScrolls && contextLine}
              </Box>
            )}
            {aside}
          </Box>
        </Box>
        {!!pinned && <Box className={`gap-1.5 pt-1.5 ${column}`}>{pinned}</Box>}
        <Scroller className={`gap-3 pb-8 ${flush ? '' : 'pt-page'} ${column}`}>
          {contextScrolls && contextLine}
          {children}
        </Scroller>
        {focused && <ToastBar />}
        {!!footer && (
          <Box className="border-t border-rule">
            <Box className={`gap-2 pb-4 ${tight ? 'pt-1' : 'pt-2.5'} ${column}`}>
              {!!summary && <Bounded>{summary}</Bounded>}
              {footer}
            </Box>
          </Box>
        )}
      </Box>
    </KeyboardRoom>
  );
}
