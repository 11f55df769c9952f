import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { KeyboardRoom } from './base/KeyboardRoom';
import { Scroller } from './base/Scroller';
import { Icon } from './Icon';
import type { IconName } from './iconSet';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  children: ReactNode;
}

/** A page outside the tabs: Onboarding, or an error. */
export function CentredPage({ icon, title, text, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardRoom>
      <Box role="main" className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
        <Scroller className="w-full max-w-[28rem] grow justify-center gap-4 self-center p-5">
          <Box className="items-center gap-2">
            <Box className="h-[72px] w-[72px] items-center justify-center rounded-full bg-ink">
              <Icon name={icon} size={40} tone="page" />
            </Box>
            <AppText heading={1} size="count" face="title" className="text-center">
              {title}
            </AppText>
            <AppText tone="secondary" className="text-center">
              {text}
            </AppText>
          </Box>
          {children}
        </Scroller>
      </Box>
    </KeyboardRoom>
  );
}
