import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

export const Page = Stack.Screen;

/** Each screen draws its own header. */
export function PageStack({ children }: { children?: ReactNode }): ReactElement {
  return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
}
