import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useTranslate } from '@/src/hooks/useTranslate';
import { device } from '@/src/records/device';
import { shortDate, wallClock } from '@/src/rules/calendar';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { Tappable } from './base/Tappable';
import { Button } from './Button';
import type { DateTimeProps } from './dateTimeProps';
import { DialogFrame } from './DialogFrame';
import { controlClasses, Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

// A date is noon on the device, because Android reads the limits in its zone. A time is in UTC, which skips no hour.
const asInstant = (mode: 'date' | 'time', value: string): Date =>
  mode === 'date' ? dayjs(value).hour(12).toDate() : new Date(`2000-01-01T${value}:00Z`);
const asValue = (mode: 'date' | 'time', instant: Date): string =>
  mode === 'date' ? dayjs(instant).format('YYYY-MM-DD') : instant.toISOString().slice(11, 16);

export function DateTimeField({ mode, value, onChange, min, max, optional, ...field }: DateTimeProps): ReactElement {
  const t = useTranslate();
  const [picking, setPicking] = useState<string | null>(null);
  const shown = value && mode === 'date' ? shortDate(value) : value;
  const finish = (picked: string | null): void => {
    setPicking(null);
    if (picked) onChange(picked);
  };
  const limits = {
    minimumDate: min ? asInstant(mode, min) : undefined,
    maximumDate: max ? asInstant(mode, max) : undefined,
  };
  const picker = picking
    ? { mode, value: asInstant(mode, picking), ...(mode === 'time' ? { timeZoneName: 'UTC' } : limits) }
    : null;

  return (
    <Field {...field}>
      <Box className="flex-row items-center">
        <Tappable
          label={field.label}
          value={shown}
          onPress={() => setPicking(value || wallClock(device.now())[mode])}
          className={`flex-1 flex-row items-center justify-between active:bg-fill ${controlClasses(field.error)}`}
        >
          <AppText size="body">{shown}</AppText>
          <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} tone="secondary" />
        </Tappable>
        {optional && !!value && (
          <IconButton
            icon="close"
            size={20}
            label={t('form.clear', { field: field.label })}
            onPress={() => onChange('')}
          />
        )}
      </Box>
      {picker && Platform.OS === 'android' && (
        <DateTimePicker
          {...picker}
          is24Hour
          firstDayOfWeek={1}
          onChange={({ type }, instant) => finish(type === 'set' && instant ? asValue(mode, instant) : null)}
        />
      )}
      {picker && Platform.OS === 'ios' && (
        <DialogFrame title={field.label} onClose={() => finish(null)}>
          <DateTimePicker
            {...picker}
            display="spinner"
            locale={`${t.language}-CH`}
            onChange={(_event, instant) => instant && setPicking(asValue(mode, instant))}
          />
          <Button label={t('common.done')} onPress={() => finish(picking)} />
        </DialogFrame>
      )}
    </Field>
  );
}
