import { useState, type ReactElement, type ReactNode } from 'react';

import { useTranslate } from '@/src/hooks/useTranslate';
import { nameKey } from '@/src/rules/herd/names';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { Button } from './Button';
import { Chip } from './Chip';
import { DialogFrame } from './DialogFrame';
import { Field, type FieldProps } from './Field';
import { TextField } from './TextField';

export interface Option<V> {
  value: V;
  label: string;
  colour?: string;
}

interface Shared<V> extends FieldProps {
  options: readonly Option<V>[];
  /** A chip after the options, such as "Add". */
  extra?: ReactNode;
  compact?: boolean;
  /** In a dialog, which has room for all. */
  unfolded?: boolean;
}

const MOST_INLINE = 12;

export function OneChoice<V>({
  value,
  onChange,
  ...shared
}: Shared<V> & { value: V | null; onChange: (value: V) => void }): ReactElement {
  return <ChipField {...shared} role="radio" isChosen={(option) => option === value} onPick={onChange} />;
}

export function ManyChoices<V>({
  value,
  onChange,
  ...shared
}: Shared<V> & { value: V[]; onChange: (value: V[]) => void }): ReactElement {
  const flip = (picked: V): void =>
    onChange(value.includes(picked) ? value.filter((other) => other !== picked) : [...value, picked]);
  return <ChipField {...shared} role="checkbox" isChosen={(option) => value.includes(option)} onPick={flip} />;
}

interface ChipFieldProps<V> extends Shared<V> {
  role: 'radio' | 'checkbox';
  isChosen: (value: V) => boolean;
  onPick: (value: V) => void;
}

/** A few options stand as chips. Of many, the chosen ones do, and the rest are in a searchable sheet. */
function ChipField<V>({
  options,
  extra,
  compact,
  unfolded,
  role,
  isChosen,
  onPick,
  label,
  hint,
  error,
}: ChipFieldProps<V>): ReactElement {
  const t = useTranslate();
  const [search, setSearch] = useState<string | null>(null);
  const many = !unfolded && options.length > MOST_INLINE;
  const found = options.filter((option) => nameKey(option.label).includes(nameKey(search ?? '')));
  const pick = (value: V): void => {
    onPick(value);
    if (role === 'radio') setSearch(null);
  };
  const chips = (shown: readonly Option<V>[], after?: ReactNode): ReactElement => (
    <Box
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className={`flex-row flex-wrap ${compact ? 'gap-0.5' : 'gap-1.5'}`}
    >
      {shown.map(({ value, ...chip }) => (
        <Chip
          key={String(value)}
          {...chip}
          compact={compact}
          role={role}
          selected={isChosen(value)}
          onPress={() => pick(value)}
        />
      ))}
      {after}
    </Box>
  );

  return (
    <Field label={label} hint={hint} error={error}>
      {chips(
        many ? options.filter(({ value }) => isChosen(value)) : options,
        <>
          {many && (
            <Chip
              icon="chevron-down"
              label={t('form.chooseFrom', { count: options.length })}
              onPress={() => setSearch('')}
            />
          )}
          {extra}
        </>,
      )}
      {search !== null && (
        <DialogFrame title={label} onClose={() => setSearch(null)}>
          <TextField label={t('form.search')} value={search} onChange={setSearch} />
          {found.length > 0 ? chips(found) : <AppText tone="secondary">{t('form.noMatch')}</AppText>}
          <Button label={t('common.done')} onPress={() => setSearch(null)} />
        </DialogFrame>
      )}
    </Field>
  );
}
