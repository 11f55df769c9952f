import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { CORNERS, LAYOUT } from '@/constants/theme';
import { hideToast, type Toast } from '@/src/feedback/toasts';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinFacts } from '@/src/i18n/phrases';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { LinkButton } from './LinkButton';
import { usePaperLook } from './paperLook';

/** It takes its room from the end of the page's scroll area, so it covers nothing and moves nothing. */
export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const t = useTranslate();
  const look = usePaperLook();
  const { message, undo } = toast;
  const spoken = joinFacts(message, undo && t('common.undo'));
  // iOS has no live regions, and Android's says nothing of the text that it appears with.
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [toast, spoken]);

  return (
    <Snackbar
      visible
      role="status"
      duration={Infinity}
      onDismiss={hideToast}
      elevation={0}
      theme={look}
      wrapperStyle={{
        position: 'relative',
        alignItems: 'center',
        paddingBottom: 6,
        paddingHorizontal: LAYOUT.pagePadding,
      }}
      style={{ width: '100%', maxWidth: LAYOUT.formWidth, borderRadius: CORNERS.tile }}
      contentStyle={{ marginVertical: 4 }}
    >
      <Box className="min-h-target flex-row flex-wrap content-center items-center gap-x-3">
        <AppText tone="page" grows={8}>
          {message}
        </AppText>
        {undo && <LinkButton tone="page" label={t('common.undo')} onPress={undo} />}
      </Box>
    </Snackbar>
  );
}
