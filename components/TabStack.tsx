import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function TabStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
