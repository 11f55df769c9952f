import type { ReactElement } from 'react';

import { OneChoice } from '@/components/Choices';
import { DateField } from '@/components/DateField';
import { EditorScreen } from '@/components/EditorScreen';
import { Pair } from '@/components/Pair';
import { removeStay, storeStay } from '@/src/actions/stays';
import { useCheckedForm } from '@/src/hooks/useCheckedForm';
import type { EditorExit } from '@/src/hooks/useEditorExit';
import { useFormField } from '@/src/hooks/useFormField';
import { useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { stayForm } from '@/src/rules/forms/stayForm';
import { owesEveryDay } from '@/src/rules/law/minimums';
import { earliestDate } from '@/src/rules/limits';
import type { Stay } from '@/src/rules/records';
import { readToday } from '@/src/shell/clock';

export function StayEditor({ stay, exit }: { stay: Stay; exit: EditorExit }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { categories, locations } = useRoster();
  const form = useCheckedForm(stayForm(stay, readToday), {
    categoryId: stay.categoryId,
    locationId: stay.locationId,
    first: stay.first,
    last: stay.last ?? '',
  });
  const categoryId = useFormField(form.control, 'categoryId');
  const locationId = useFormField(form.control, 'locationId');
  const first = useFormField(form.control, 'first');
  const last = useFormField(form.control, 'last');
  const pastDays = { min: earliestDate(today), max: today };
  return (
    <EditorScreen
      title={t('stay.edit')}
      form={form}
      exit={exit}
      store={async (values) => ((await storeStay(stay, values)) ? stay.id : null)}
      remove={() => removeStay(stay)}
    >
      <Pair>
        <DateField label={t('entry.firstDay')} {...pastDays} {...first} />
        <DateField optional label={t('entry.lastDay')} hint={t('stay.openEnd')} {...pastDays} {...last} />
      </Pair>
      <OneChoice
        label={t('entry.location')}
        options={locations
          .filter(({ id, archived }) => !archived || id === stay.locationId)
          .map(({ id, label }) => ({ value: id, label }))}
        {...locationId}
      />
      <OneChoice
        label={t('entry.category')}
        options={categories
          .filter(({ id, archived, species }) => id === stay.categoryId || !(archived || owesEveryDay(species)))
          .map(({ id, label, colour }) => ({ value: id, label, colour }))}
        {...categoryId}
      />
    </EditorScreen>
  );
}
