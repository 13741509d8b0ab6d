import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { RowGroup } from './RowGroup';

export function RowSkeletons({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-card">
            <View className="h-10 w-10 rounded-full bg-divider" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/5 rounded-full bg-divider" />
              <View className="h-3 w-2/5 rounded-full bg-divider" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
