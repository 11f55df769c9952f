import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

/** Keeps its content above the keyboard. Android leaves a gap after it closes, so there it avoids only an open one. */
export function KeyboardRoom({ children }: { children: ReactNode }): ReactElement {
  const [shown, setShown] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'ios' || shown} className="flex-1">
      {children}
    </KeyboardAvoidingView>
  );
}
