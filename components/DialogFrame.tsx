import { use, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { SCRIM } from '@/constants/theme';
import { InView } from '@/src/hooks/following';
import { useBackStep } from '@/src/hooks/useBackStep';
import { stepBack } from '@/src/shell/backSteps';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { KeyboardRoom } from './base/KeyboardRoom';
import { useHugeText } from './base/room';
import { Scroller } from './base/Scroller';
import { TokenScope } from './TokenScope';

interface Props {
  title: string;
  onClose: () => void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** In the order in which they opened. */
const openDialogs = createStore<ReadonlyMap<string, Props>>(() => new Map());

/** Shows its content as a dialog for as long as it is mounted, but not while another screen lies over its own. */
export function DialogFrame(props: Props): ReactElement | null {
  return use(InView) ? <ShownDialog {...props} /> : null;
}

function ShownDialog(props: Props): null {
  const id = useId();
  useBackStep(true, props.onClose, 'dialog');
  useLayoutEffect(() => openDialogs.setState((open) => new Map(open).set(id, props), true), [id, props]);
  useLayoutEffect(
    () => () => openDialogs.setState((open) => new Map([...open].filter(([key]) => key !== id)), true),
    [id],
  );
  return null;
}

/**
 * One Modal for all dialogs, because an iPhone presents no second one beside the first. It holds the keyboard's focus
 * and answers Escape and Android's Back. Dialogs below the top one are hidden, and keep their state.
 */
export function DialogHost(): ReactElement | null {
  const dialogs = [...useStore(openDialogs)];
  const { top, bottom } = useSafeAreaInsets();
  const sides = useHugeText() ? 'px-3' : 'px-5';
  const front = dialogs.at(-1)?.[1];
  if (!front) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={front.title}
      onRequestClose={stepBack}
    >
      <TokenScope>
        <KeyboardRoom>
          <Box
            className="flex-1 items-center justify-center px-page"
            style={{ backgroundColor: SCRIM, paddingTop: top + 16, paddingBottom: bottom + 16 }}
          >
            {dialogs.map(([id, dialog]) => (
              <Box
                key={id}
                className={`w-full max-w-[420px] shrink overflow-hidden rounded-dialog border border-outline bg-page ${dialog === front ? '' : 'hidden'}`}
              >
                <Scroller className={`gap-3 py-5 ${sides}`}>
                  <AppText heading={2} size="title" face="title">
                    {dialog.title}
                  </AppText>
                  {dialog.children}
                </Scroller>
                {!!dialog.footer && <Box className={`gap-2 border-t border-rule py-3 ${sides}`}>{dialog.footer}</Box>}
              </Box>
            ))}
          </Box>
        </KeyboardRoom>
      </TokenScope>
    </Modal>
  );
}
