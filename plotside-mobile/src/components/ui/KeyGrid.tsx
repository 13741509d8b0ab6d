import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyButton, type KeyButtonProps } from './KeyButton';

interface KeyGridProps {
  /** Null leaves a cell empty. */
  rows: readonly (readonly (KeyButtonProps | null)[])[];
}

export function KeyGrid({ rows }: KeyGridProps): ReactElement {
  return (
    <View className="gap-1.5">
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1.5">
          {row.map((keyProps, columnIndex) => (
            <View key={columnIndex} className="flex-1 flex-row">
              {keyProps && <KeyButton {...keyProps} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
