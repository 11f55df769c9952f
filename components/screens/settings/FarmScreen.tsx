import type { ReactElement } from 'react';

import { EditorScreen } from '@/components/EditorScreen';
import { useScreenExit } from '@/src/hooks/useEditorExit';
import { useTranslate } from '@/src/hooks/useTranslate';
import { saveFarm } from '@/src/records/commands/farm';
import { journal } from '@/src/records/deviceJournal';

import { FarmFields, useFarmForm } from './FarmFields';

export function FarmScreen(): ReactElement {
  const form = useFarmForm();
  return (
    <EditorScreen
      title={useTranslate()('farm.title')}
      form={form}
      exit={useScreenExit()}
      store={(values) => journal.run(saveFarm(values))}
    >
      <FarmFields form={form} />
    </EditorScreen>
  );
}
