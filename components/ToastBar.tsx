import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { currentToast } from '@/src/feedback/toasts';
import { useAfterPaint } from '@/src/hooks/useAfterPaint';

import { ToastView } from './ToastView';

/** What a change did is drawn first, and its toast a frame later. */
export function ToastBar(): ReactElement | null {
  const toast = useAfterPaint(useStore(currentToast), null);
  return toast && <ToastView toast={toast} />;
}
