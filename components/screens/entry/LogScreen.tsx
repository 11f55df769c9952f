import { useIsFocused } from '@react-navigation/native';
import { router, useNavigation } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';

import { LinkButton } from '@/components/LinkButton';
import { Notice } from '@/components/Notice';
import { mayDiscard } from '@/src/actions/leave';
import { useAfterPaint } from '@/src/hooks/useAfterPaint';
import { useScreenExit } from '@/src/hooks/useEditorExit';
import type { EntryFormState } from '@/src/hooks/useEntryForm';
import { useEntryOpening } from '@/src/hooks/useEntryOpening';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { host } from '@/src/shell/host';

import { EntryEditor } from './EntryEditor';

function BlankEditor(props: Omit<ComponentProps<typeof EntryEditor>, 'values'>): ReactElement | null {
  const opening = useEntryOpening(undefined, {});
  return typeof opening === 'string' ? null : <EntryEditor {...opening} {...props} />;
}

interface DraftProps {
  form: EntryFormState['form'];
  /** The draft is from another day, so its days no longer say what the user means. */
  stale: boolean;
  onDiscard: () => void;
}

function DraftNotice({ form, stale, onDiscard }: DraftProps): ReactElement {
  const t = useTranslate();
  const { setValue } = form;
  useEffect(() => {
    if (!stale) return;
    setValue('first', null);
    setValue('last', null);
    setValue('extent', 'day');
  }, [stale, setValue]);
  return (
    <Notice text={t(stale ? 'entry.draftMoved' : 'entry.draft')}>
      <LinkButton label={t('form.discard')} onPress={onDiscard} />
    </Notice>
  );
}

/** The plus tab. It opens afresh each time, unless it holds input that was not saved. */
export function LogScreen(): ReactElement | null {
  const focused = useIsFocused();
  const today = useToday();
  const { unsaved, isUnsaved, onUnsaved, onDone } = useScreenExit();
  const wasFocused = useAfterPaint(focused, true);
  const [visit, setVisit] = useState({ focused, serial: 0, visits: 0, leftOn: today, draft: false, stale: false });
  if (focused && !visit.focused) {
    const kept = { draft: unsaved, stale: unsaved && visit.leftOn !== today };
    // The form lingers until the next screen is drawn. Coming back before that must not find the saved one.
    setVisit({ ...visit, ...kept, focused, serial: visit.serial + Number(!unsaved), visits: visit.visits + 1 });
  } else if (!focused && visit.focused) setVisit({ ...visit, focused, leftOn: today });

  const discard = (): void => setVisit((last) => ({ ...last, serial: last.serial + 1, draft: false }));
  // A tab is never removed, so the browser's Back is only seen once it has happened.
  const navigation = useNavigation();
  useEffect(() =>
    navigation.addListener('blur', () => {
      if (!isUnsaved() || !host.justWentBack()) return;
      void mayDiscard().then((agreed) => (agreed ? discard() : router.navigate('/log')));
    }),
  );
  // Apart from the condition, so that the compiler keeps the form as it is while the screen is left.
  const { serial, visits, draft, stale } = visit;
  const editor = (
    <BlankEditor
      key={serial}
      onUnsaved={onUnsaved}
      onDone={() => onDone(null)}
      lead={({ form }) => draft && <DraftNotice key={visits} form={form} stale={stale} onDiscard={discard} />}
    />
  );
  return focused || wasFocused || unsaved ? editor : null;
}
