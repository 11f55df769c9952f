import type { ReactElement } from 'react';

import { useTranslate } from '@/src/hooks/useTranslate';
import { saveFarm } from '@/src/records/commands/farm';
import { journal } from '@/src/records/deviceJournal';

import { useScreenHost } from '@/src/hooks/editorHost';
import { EditorScreen } from '@/components/EditorScreen';
import { FarmFields, useFarmForm } from './FarmFields';

export function FarmScreen(): ReactElement {
  const form = useFarmForm();
  return (
    <EditorScreen
      title={useTranslate()('farm.title')}
      form={form}
      host={useScreenHost()}
      store={(values) => journal.run(saveFarm(values))}
    >
      <FarmFields form={form} />
    </EditorScreen>
  );
}
