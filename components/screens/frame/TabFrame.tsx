import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { TabPages } from '@/components/navigators/TabPages';
import { useAfterPaint } from '@/src/hooks/useAfterPaint';

export function TabFrame(): ReactElement {
  // The browser's history noted its first address before there were tabs, and going back to it would build
  // them anew and lose a form. Any change of state has it noted again.
  const drawn = useAfterPaint(true, false);
  useEffect(() => (drawn ? router.setParams({}) : undefined), [drawn]);
  return <TabPages />;
}
