import { useState, type ReactElement, type ReactNode } from 'react';
import { captureStrings } from '../../constants/strings/capture';
import { scoringStrings } from '../../constants/strings/scoring';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useScoringOptions } from '../../hooks/useScoring';
import { listItemChoices, resolveItemChoices } from '../../services/scoring/visit-items';
import { ActionButton } from '../ui/ActionButton';
import { ChoiceRow } from '../ui/ChoiceRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { SheetDialog } from '../ui/SheetDialog';
import { ToggleRow } from '../ui/ToggleRow';

const strings = scoringStrings.options;
const OPTION_NAMES = ['isSingleKey', 'isReadingBack', 'isRevealing', 'isKeyboardValue'] as const;

interface VisitSheetProps {
  initialItemKeys: string[];
  /** `itemKeys` is never empty. */
  onClose(itemKeys: string[]): void;
  /** Rows above the traits. */
  children?: ReactNode;
}

/** Chooses the ordered set of things to record on each plot, and the recorder's options. */
export function VisitSheet({ initialItemKeys, onClose, children }: VisitSheetProps): ReactElement {
  const { traits } = useOpenTrial();
  const [options, setOptions] = useScoringOptions();
  const [itemKeys, setItemKeys] = useState(() =>
    resolveItemChoices(traits, initialItemKeys).map(({ key }) => key),
  );

  function toggleItem(key: string): void {
    setItemKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );
  }

  const closeSheet = (): void => onClose(itemKeys.length > 0 ? itemKeys : initialItemKeys);

  return (
    <SheetDialog
      title={strings.title}
      onClose={closeSheet}
      footer={
        <ActionButton
          label={strings.done}
          disabledReason={itemKeys.length === 0 && strings.chooseItem}
          onPress={closeSheet}
        />
      }
    >
      {children}
      <SectionLabel>{strings.items}</SectionLabel>
      <RowGroup>
        {listItemChoices(traits).map((choice) => {
          const position = itemKeys.indexOf(choice.key) + 1;
          const name = scoringStrings.getItemName(choice);
          const trait = choice.kind === 'measurement' ? choice.trait : undefined;
          return (
            <ChoiceRow
              key={choice.key}
              role="checkbox"
              title={position > 0 && itemKeys.length > 1 ? `${position}. ${name}` : name}
              subtitle={trait && (trait.description ?? captureStrings.describeTrait(trait))}
              isChecked={position > 0}
              onPress={() => toggleItem(choice.key)}
            />
          );
        })}
      </RowGroup>
      <SectionLabel>{strings.section}</SectionLabel>
      <RowGroup>
        {OPTION_NAMES.map((name) => (
          <ToggleRow
            key={name}
            {...strings[name]}
            isChecked={options[name]}
            onChange={(isChecked) => setOptions({ ...options, [name]: isChecked })}
          />
        ))}
      </RowGroup>
    </SheetDialog>
  );
}
