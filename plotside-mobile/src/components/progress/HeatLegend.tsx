import type { HeatScale, Trait } from '@plotside/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { progressStrings } from '../../constants/strings/progress';
import { useHeatMapSwitch } from '../../hooks/useHeatMap';
import { formatHeatClass } from '../../utils/heat-text';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';

const strings = progressStrings.heatMap;

export function HeatLegend({ trait, scale }: { trait: Trait; scale: HeatScale }): ReactElement {
  const [, setIsShown] = useHeatMapSwitch();
  return (
    <View
      role="group"
      aria-label={strings.legend}
      className="flex-row items-center rounded-input bg-input pl-3"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1 py-1.5">
        {scale.classes.map((heatClass) => (
          <View key={heatClass.color} className="max-w-[48%] flex-row items-center gap-1">
            <View className="h-3.5 w-3.5 rounded" style={{ backgroundColor: heatClass.color }} />
            <AppText size="caption" weight="medium" numberOfLines={1} className="shrink">
              {formatHeatClass(trait, heatClass)}
            </AppText>
          </View>
        ))}
        {trait.unit ? (
          <AppText size="caption" tone="secondary">
            {trait.unit}
          </AppText>
        ) : null}
      </View>
      <ActionButton
        variant="text"
        isCompact
        label={strings.hide}
        onPress={() => setIsShown(false)}
      />
    </View>
  );
}
