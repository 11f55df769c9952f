import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { Button } from '@/components/Button';
import { CentredPage } from '@/components/CentredPage';
import { Following, InView, type Pace } from '@/src/hooks/following';
import { useInFront } from '@/src/hooks/useInFront';
import { useTranslate } from '@/src/hooks/useTranslate';
import { host } from '@/src/shell/host';

// All but the Dashboard loads as one piece after it shows. One piece, because Metro
// moves whatever two pieces share into the script that a browser must load first.
type Parts = typeof import('./laterParts');

type PartName = { [Name in keyof Parts]: Name extends Capitalize<Name> ? Name : never }[keyof Parts];

export const laterParts = (): Promise<Parts> => import('./laterParts');

const AFTER_FIRST_PAINT_MS = 150;
const RETRY_MS = { first: 500, longest: 15_000 };

const piece = createStore<{ asked: boolean; parts: Parts | null; failed: boolean }>(() => ({
  asked: false,
  parts: null,
  failed: false,
}));

function tryToLoad(retryAfter: number): void {
  laterParts().then(
    (parts) => piece.setState({ parts, failed: false }),
    (error: unknown) => {
      console.warn(error);
      piece.setState({ failed: true });
      setTimeout(() => tryToLoad(Math.min(RETRY_MS.longest, 2 * retryAfter)), retryAfter);
    },
  );
}

function askForPiece(): void {
  if (piece.getState().asked) return;
  piece.setState({ asked: true });
  tryToLoad(RETRY_MS.first);
}

function NotLoaded(): ReactElement {
  const t = useTranslate();
  return (
    <CentredPage icon="cloud-off-outline" title={t('failure.notLoadedTitle')} text={t('failure.notLoaded')}>
      <Button label={t('common.retry')} onPress={() => host.restart(async () => tryToLoad(RETRY_MS.first))} />
    </CentredPage>
  );
}

/** Behind another screen it follows no save, and catches up when it shows again. */
export function whileInView(Part: ComponentType, pace: Pace): ComponentType {
  return function PartInView(): ReactElement {
    const inFront = useInFront();
    return (
      <InView value={inFront}>
        <Following value={inFront ? pace : 'never'}>
          <Part />
        </Following>
      </InView>
    );
  };
}

/** A form follows `afterPaint`: its own save closes it, and must not draw it once more. */
export function later(screen: PartName, pace: Pace = 'atOnce'): ComponentType {
  return whileInView(function LaterScreen(): ReactElement | null {
    const { parts, failed } = useStore(piece);
    useEffect(() => askForPiece(), []);
    const Screen = parts?.[screen] ?? (failed ? NotLoaded : null);
    return Screen && <Screen />;
  }, pace);
}

/** For what the Dashboard can do without: until the piece arrives, outings can still be logged. */
export function afterPaint(name: PartName): ComponentType {
  return function LaterPart(): ReactElement | null {
    const Part = useStore(piece, ({ parts }) => parts)?.[name];
    useEffect(() => {
      const timer = setTimeout(askForPiece, AFTER_FIRST_PAINT_MS);
      return () => clearTimeout(timer);
    }, []);
    return Part ? <Part /> : null;
  };
}
