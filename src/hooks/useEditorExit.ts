import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { goBack, mayDiscard } from '@/src/actions/leave';
import { host } from '@/src/shell/host';

/** How a form is left: as a screen of its own, or back to the form in whose place it stands. */
export interface EditorExit {
  inline?: true;
  onUnsaved?: (unsaved: boolean) => void;
  onBack: (unsaved: boolean) => void;
  /** With the record's id, if one was saved. */
  onDone: (id: string | null) => void;
  /** In the place of that, if the form offers to add another. */
  onAnother?: (id: string) => void;
}

/** These two keep their identity, so a part that takes only them is not drawn again on its way out. */
export type SheetExit = Required<Pick<EditorExit, 'onUnsaved' | 'onDone'>>;

/** Asks before a screen with unsaved input is closed. */
export function useScreenExit(): Required<Omit<EditorExit, 'onAnother' | 'inline'>> & {
  unsaved: boolean;
  isUnsaved: () => boolean;
} {
  const navigation = useNavigation();
  // The browser's Back can come before React has drawn the last key, so the guard cannot wait for state.
  const atThisMoment = useRef(false);
  const [unsaved, setUnsaved] = useState(false);
  // Stable, or a form that was just saved would report itself unsaved again.
  const onUnsaved = useCallback((value: boolean): void => setUnsaved((atThisMoment.current = value)), []);

  const leave = (): void => {
    onUnsaved(false);
    goBack();
  };
  const leaveIfAgreed = async (action: NavigationAction): Promise<void> => {
    if (!atThisMoment.current) return navigation.dispatch(action);
    // The router would lose its place in the browser's history, and a later Back would leave the app.
    const wentBack = host.justWentBack();
    if (wentBack) host.goForward();
    if (!(await mayDiscard())) return;
    if (wentBack) leave();
    else navigation.dispatch(action);
  };
  usePreventRemove(unsaved, ({ data }) => void leaveIfAgreed(data.action));
  useEffect(() =>
    navigation.addListener('beforeRemove', (event) => {
      if (!atThisMoment.current || unsaved) return;
      event.preventDefault();
      void leaveIfAgreed(event.data.action);
    }),
  );
  useEffect(() => (unsaved ? host.askBeforeClosing() : undefined), [unsaved]);

  return {
    unsaved,
    isUnsaved: () => atThisMoment.current,
    onUnsaved,
    onBack: goBack,
    onDone: leave,
  };
}

export function inlineExit(onDone: EditorExit['onDone']): EditorExit {
  return {
    inline: true,
    onDone,
    onBack: (unsaved) => (unsaved ? void mayDiscard().then((agreed) => agreed && onDone(null)) : onDone(null)),
  };
}

export const hasInput = <Input extends FieldValues, Values>(form: UseFormReturn<Input, unknown, Values>): boolean =>
  JSON.stringify(form.getValues()) !== JSON.stringify(form.formState.defaultValues);

/** Tells the exit of each change at once. With `covered`, another form stands in this one's place. */
export function useUnsavedReport<Input extends FieldValues, Values>(
  form: UseFormReturn<Input, unknown, Values>,
  { onUnsaved }: Pick<EditorExit, 'onUnsaved'>,
  covered = false,
): void {
  useEffect(() => {
    const report = (): void => onUnsaved?.(covered || hasInput(form));
    report();
    return form.subscribe({ formState: { values: true }, callback: report });
  }, [form, onUnsaved, covered]);
}
