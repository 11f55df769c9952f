import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { CORNERS } from '@/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';

import { AppText } from './AppText';
import { usePaperLook } from './paperLook';
import { TokenScope } from './TokenScope';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Paper's dialog inside a Modal, which holds the keyboard's focus and answers Escape and Android's Back. */
export function DialogFrame({ title, onClose, children }: Props): ReactElement {
  const { page, rule } = usePalette();
  const box = {
    backgroundColor: page,
    borderColor: rule,
    borderWidth: 1,
    borderRadius: CORNERS.dialog,
    marginHorizontal: 0,
  };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <TokenScope>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View className="flex-1">
            {/* Not dismissed by the scrim: the second tap of a double tap would land there. */}
            <Dialog
              visible
              dismissable={false}
              theme={usePaperLook()}
              style={[box, { alignSelf: 'center', width: '92%', maxWidth: 420, maxHeight: '90%' }]}
            >
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-5">
                <AppText heading={2} size="title" face="title">
                  {title}
                </AppText>
                {children}
              </ScrollView>
            </Dialog>
          </View>
        </KeyboardAvoidingView>
      </TokenScope>
    </Modal>
  );
}
