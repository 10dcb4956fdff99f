import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import type { IconName } from '@/constants/icons';
import type { ToneName } from '@/constants/theme';

export type ChipOption<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  tone?: ToneName;
};

type ChipGroupProps<Value> = {
  label?: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
  scrollable?: boolean;
};

/** A single choice among chips. */
export function ChipGroup<Value extends string | number | boolean | null>({
  label,
  options,
  value,
  onChange,
  error,
  scrollable,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        <ChipRow scrollable={scrollable}>
          {options.map(({ value: optionValue, ...chipProps }) => (
            <Chip
              key={String(optionValue)}
              role="radio"
              selected={optionValue === value}
              onPress={() => onChange(optionValue)}
              {...chipProps}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
