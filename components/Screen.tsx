import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '@/src/hooks/useTranslate';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  context?: string;
  onBack?: () => void;
  wide?: boolean;
  /** For a screen without the tab bar, which otherwise keeps clear of the home bar. */
  standalone?: boolean;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  context,
  onBack,
  wide = false,
  standalone = false,
  footer,
  children,
}: Props): ReactElement {
  const t = useTranslate();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const column = `w-full self-center px-page ${wide ? 'max-w-wide' : 'max-w-form'}`;
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      {/* A browser keeps other tabs' screens in the page, where the keyboard would reach them. */}
      <View
        role="main"
        className={`flex-1 bg-page ${focused ? '' : 'web:[content-visibility:hidden]'}`}
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: standalone ? bottom : 0 }}
      >
        <View className="border-b border-rule">
          <View className={`min-h-[64px] flex-row items-center py-2 ${column}`}>
            {onBack && (
              <View className="-ml-2.5">
                <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
              </View>
            )}
            <View className="flex-1">
              <AppText heading={1} size="title" face="title">
                {title}
              </AppText>
              {!!context && <AppText tone="secondary">{context}</AppText>}
            </View>
          </View>
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={`gap-3 pb-8 pt-page ${column}`}>
          {children}
        </ScrollView>
        {!!footer && (
          <View className="border-t border-rule">
            <View className={`gap-2 pb-4 pt-2.5 ${column}`}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
