import { formatInteger, type FindingKind, type TraitProgress } from '@plotside/core';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { progressStrings } from '../../constants/strings/progress';
import { AppText } from '../ui/AppText';

interface FindingFilterProps extends Pick<TraitProgress, 'findings'> {
  kinds: readonly FindingKind[];
  selectedKind: FindingKind;
  onSelect(kind: FindingKind): void;
}

/** One counted chip for each kind of finding. They wrap, so that none is out of sight. */
export function FindingFilter({
  findings,
  kinds,
  selectedKind,
  onSelect,
}: FindingFilterProps): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={progressStrings.findingFilter}
      className="flex-row flex-wrap gap-1.5"
    >
      {kinds.map((kind) => {
        const isChecked = kind === selectedKind;
        return (
          <Pressable
            key={kind}
            role="radio"
            aria-checked={isChecked}
            className={`min-h-touch grow items-center justify-center rounded-input border-2 bg-card px-2 active:bg-divider ${isChecked ? 'border-brand-fill' : 'border-divider'}`}
            onPress={() => onSelect(kind)}
          >
            <AppText weight="medium" tone={isChecked ? 'brand' : 'secondary'}>
              {`${progressStrings.findings[kind]} (${formatInteger(findings[kind].length)})`}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
