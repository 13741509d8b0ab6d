import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

interface SegmentedChoiceProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedChoice<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-button bg-divider p-0.5">
      {options.map((option) => {
        const isChecked = option.value === value;
        const stateClasses = isChecked ? 'border-brand-fill bg-card' : 'border-transparent';
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            className={`min-h-touch flex-1 justify-center rounded-input border-2 px-1 active:opacity-70 ${stateClasses}`}
          >
            <AppText
              weight="medium"
              tone={isChecked ? 'brand' : 'secondary'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
