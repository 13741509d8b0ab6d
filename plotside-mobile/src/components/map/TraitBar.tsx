import type { Trait } from '@plotside/core';
import { colors } from '@plotside/core/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { mapStrings } from '../../constants/strings/map';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useStickyTrait } from '../../hooks/useStickyTrait';
import { useTraitProgress } from '../../hooks/useTraitProgress';
import { openProgress } from '../../utils/progress-route';
import { AppText } from '../ui/AppText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { StickyTraitSheet } from './StickyTraitSheet';

function ProgressButton({ trait }: { trait: Trait }): ReactElement | null {
  const { trial, plots } = useOpenTrial();
  const progress = useTraitProgress(trait);
  if (!progress) return null;
  const text = mapStrings.formatProgress(progress.completeCount, plots.length);
  return (
    <Pressable
      role="button"
      aria-label={mapStrings.formatProgressButton(text)}
      className="flex-row items-center gap-0.5 border-l border-divider pl-3 pr-2 active:bg-divider"
      onPress={() => openProgress(trial.id)}
    >
      <AppText size="footnote" weight="medium" tone="secondary">
        {text}
      </AppText>
      <ChevronRight color={colors.ink.tertiary} size={16} />
    </Pressable>
  );
}

/** The current trait, which colours the plots, and how many plots have it recorded. */
export function TraitBar(): ReactElement {
  const { trait } = useStickyTrait();
  const [isPicking, setIsPicking] = useState(false);

  if (!trait) {
    return (
      <SurfaceCard className="min-h-touch flex-1 justify-center px-card">
        <AppText tone="secondary">{mapStrings.noTraits}</AppText>
      </SurfaceCard>
    );
  }
  return (
    <SurfaceCard className="flex-1 flex-row border border-divider">
      <Pressable
        role="button"
        aria-label={mapStrings.formatTraitButton(trait.name)}
        className="min-h-touch flex-1 flex-row items-center gap-1 px-3 active:bg-divider"
        onPress={() => setIsPicking(true)}
      >
        <AppText weight="bold" numberOfLines={1} className="shrink">
          {trait.name}
        </AppText>
        <ChevronDown color={colors.ink.secondary} size={18} />
      </Pressable>
      <ProgressButton trait={trait} />
      {isPicking && <StickyTraitSheet onClose={() => setIsPicking(false)} />}
    </SurfaceCard>
  );
}
