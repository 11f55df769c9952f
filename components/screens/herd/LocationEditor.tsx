import type { ReactElement } from 'react';

import { OneChoice } from '@/components/Choices';
import { EditorScreen } from '@/components/EditorScreen';
import { Pair } from '@/components/Pair';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { offerToDeleteLocation, storeLocation } from '@/src/actions/herd';
import { useCheckedForm } from '@/src/hooks/useCheckedForm';
import type { EditorExit } from '@/src/hooks/useEditorExit';
import { useFormField } from '@/src/hooks/useFormField';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import type { ShownLocation } from '@/src/records/roster';
import { locationForm, type LocationInput } from '@/src/rules/forms/forms';
import { compareText, namesTaken } from '@/src/rules/herd/names';
import { LOCATION_TYPES, type Location } from '@/src/rules/records';

import { MergeButton } from './MergeButton';

function openingValues(location: Location | undefined, others: readonly Location[]): LocationInput {
  const newest = [...others].sort((one, other) => compareText(one.updatedAt, other.updatedAt)).at(-1);
  if (!location)
    return {
      name: '',
      type: null,
      altitudeM: String(newest?.altitudeM ?? ''),
      areaAres: '',
      note: '',
      archived: false,
    };
  const { name, type, altitudeM, areaAres, note, archived } = location;
  return { name, type, altitudeM: String(altitudeM), areaAres: String(areaAres ?? ''), note: note ?? '', archived };
}

export function LocationEditor({ location, exit }: { location?: ShownLocation; exit: EditorExit }): ReactElement {
  const t = useTranslate();
  const { locations } = useRoster();
  const form = useCheckedForm(locationForm(namesTaken(locations, location)), openingValues(location, locations));
  const name = useFormField(form.control, 'name');
  const type = useFormField(form.control, 'type');
  const altitude = useFormField(form.control, 'altitudeM');
  const area = useFormField(form.control, 'areaAres');
  const note = useFormField(form.control, 'note');
  const archived = useFormField(form.control, 'archived');

  return (
    <EditorScreen
      title={t(location ? 'location.edit' : 'location.new')}
      context={location?.label}
      form={form}
      exit={exit}
      store={(values) => storeLocation(values, location)}
      remove={location && ((saveForm) => offerToDeleteLocation(location, saveForm))}
    >
      <TextField autoFocus={!location} label={t('form.name')} placeholder={t('location.example')} {...name} />
      <OneChoice
        label={t('location.type')}
        options={LOCATION_TYPES.map((value) => ({ value, label: t(`locationType.${value}`) }))}
        {...type}
      />
      <Pair>
        <TextField label={t('location.altitude')} inputMode="numeric" {...altitude} />
        <TextField label={t('location.area')} hint={t('form.optional')} inputMode="decimal" {...area} />
      </Pair>
      <TextField multiline label={t('form.note')} hint={t('form.optional')} {...note} />
      {location && <SwitchRow label={t('status.archived')} hint={t('location.archivedHint')} {...archived} />}
      {location && <MergeButton record={location} onMerged={() => exit.onDone(null)} />}
    </EditorScreen>
  );
}
