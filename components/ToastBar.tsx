import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { CORNERS, LAYOUT } from '@/constants/theme';
import { currentToast, hideToast } from '@/src/feedback/toasts';
import { useAfterPaint } from '@/src/hooks/useAfterPaint';
import { useTranslate } from '@/src/hooks/useTranslate';

import { AppText } from './AppText';
import { LinkButton } from './LinkButton';
import { usePaperLook } from './paperLook';

const UNDO_MS = 5000;
// Clear of a form's Save button, so that the second tap of a double tap cannot land on Undo.
const ABOVE_FOOTER = LAYOUT.tabBar + 72;

export function ToastBar(): ReactElement | null {
  const t = useTranslate();
  const look = usePaperLook();
  // The updated card is drawn first.
  const toast = useAfterPaint(useStore(currentToast), null);
  if (!toast) return null;
  const { serial, message, undo } = toast;
  const whileCurrent = (action?: () => void) => (): void => {
    if (currentToast.getState() !== toast) return;
    hideToast();
    action?.();
  };
  return (
    <Snackbar
      key={serial}
      visible
      role="status"
      duration={UNDO_MS}
      onDismiss={whileCurrent()}
      elevation={0}
      theme={look}
      wrapperStyle={{ bottom: ABOVE_FOOTER, alignItems: 'center', paddingHorizontal: LAYOUT.pagePadding }}
      style={{ width: '100%', maxWidth: LAYOUT.formWidth, borderRadius: CORNERS.tile }}
      contentStyle={{ marginVertical: 4 }}
    >
      <View className="min-h-target flex-row flex-wrap items-center gap-x-3">
        <AppText tone="page" className="shrink grow basis-[8rem]">
          {message}
        </AppText>
        {undo && <LinkButton tone="page" label={t('common.undo')} onPress={whileCurrent(undo)} />}
      </View>
    </Snackbar>
  );
}
