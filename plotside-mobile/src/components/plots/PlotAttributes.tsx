import type { Plot } from '@plotside/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { plotStrings } from '../../constants/strings/plots';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { SurfaceCard } from '../ui/SurfaceCard';

const COLLAPSED_ATTRIBUTE_COUNT = 6;

/** The plot's treatment and the layout's other columns. */
export function PlotAttributes({ plot }: { plot: Plot }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const attributes = [
    [plotStrings.treatment, plot.treatment ?? ''] as const,
    ...Object.entries(plot.attributes),
  ].filter(([, value]) => value !== '');
  if (attributes.length === 0) return null;
  const visibleAttributes = isExpanded
    ? attributes
    : attributes.slice(0, COLLAPSED_ATTRIBUTE_COUNT);
  return (
    <SurfaceCard>
      <View className="flex-row flex-wrap gap-x-6 gap-y-3 p-card">
        {visibleAttributes.map(([name, value], index) => (
          <View key={index} accessible className="max-w-full">
            <AppText size="footnote" tone="secondary">
              {name.charAt(0).toUpperCase() + name.slice(1)}
            </AppText>
            <AppText size="headline" weight="medium">
              {typeof value === 'boolean' ? plotStrings.formatBoolean(value) : value}
            </AppText>
          </View>
        ))}
      </View>
      {visibleAttributes.length < attributes.length && (
        <ActionButton
          variant="text"
          isCompact
          label={plotStrings.formatShowAll(attributes.length)}
          onPress={() => setIsExpanded(true)}
          className="border-t border-divider"
        />
      )}
    </SurfaceCard>
  );
}
