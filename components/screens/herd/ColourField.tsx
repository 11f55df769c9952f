import { useState, type ReactElement } from 'react';
import ColorPicker from 'react-native-wheel-color-picker';

import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { CATEGORY_COLOURS } from '@/constants/theme';
import { useTranslate } from '@/src/hooks/useTranslate';

interface Props {
  value: string;
  onChange: (colour: string) => void;
  error?: string;
}

function Swatch({
  colour,
  name,
  selected,
  onPress,
}: {
  colour: string;
  name: string;
  selected: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable
      role="radio"
      label={name}
      on={selected}
      onPress={onPress}
      className={`h-target w-target rounded-full border-2 p-0.5 active:opacity-60 ${selected ? 'border-ink' : 'border-transparent'}`}
    >
      <Box className="flex-1 items-center justify-center rounded-full" style={{ backgroundColor: colour }}>
        {selected && <Icon name="check" tone="page" />}
      </Box>
    </Tappable>
  );
}

export function ColourField({ value, onChange, error }: Props): ReactElement {
  const t = useTranslate();
  // The wheel reports its rounded starting colour by itself, which must not count as a choice.
  const [wheel, setWheel] = useState<'closed' | 'open' | 'touched'>('closed');
  const presets = Object.entries(CATEGORY_COLOURS) as [keyof typeof CATEGORY_COLOURS, string][];
  const choosePreset = (colour: string): void => {
    setWheel('closed');
    onChange(colour);
  };
  return (
    <Field label={t('category.colour')} error={error}>
      <Box role="radiogroup" aria-label={t('category.colour')} className="flex-row flex-wrap">
        {presets.map(([name, colour]) => (
          <Swatch
            key={name}
            colour={colour}
            name={t(`colour.${name}`)}
            selected={colour === value}
            onPress={() => choosePreset(colour)}
          />
        ))}
        {presets.every(([, colour]) => colour !== value) && (
          <Swatch colour={value} name={t('colour.own')} selected onPress={() => setWheel('open')} />
        )}
      </Box>
      <Box className="flex-row">
        <Chip
          icon="palette-outline"
          label={t('colour.wheel')}
          onPress={() => setWheel(wheel === 'closed' ? 'open' : 'closed')}
        />
      </Box>
      {wheel !== 'closed' && (
        <Box role="img" aria-label={t('colour.wheel')} className="h-[260px] w-full max-w-[280px] self-center">
          <ColorPicker
            color={value}
            swatches={false}
            thumbSize={32}
            sliderSize={28}
            onInteractionStart={() => setWheel('touched')}
            onColorChangeComplete={(colour) => wheel === 'touched' && onChange(colour.toUpperCase())}
          />
        </Box>
      )}
    </Field>
  );
}
