import type { Trait } from '@plotside/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { captureStrings } from '../../constants/strings/capture';
import { normaliseSearchText } from '../../utils/search';
import { ChoiceRow } from '../ui/ChoiceRow';
import { MessageView } from '../ui/MessageView';
import { RowGroup } from '../ui/RowGroup';
import { RowList } from '../ui/RowList';
import { SheetDialog } from '../ui/SheetDialog';
import { TextField } from '../ui/TextField';

const MIN_SEARCHABLE_COUNT = 13;

interface TraitPickerSheetProps {
  traits: readonly Trait[];
  selectedTraitId: string | undefined;
  onSelect(trait: Trait): void;
  onClose(): void;
}

interface SearchableTraitListProps {
  traits: readonly Trait[];
  renderRow(trait: Trait): ReactElement;
}

function SearchableTraitList({ traits, renderRow }: SearchableTraitListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const normalisedText = normaliseSearchText(searchText);
  return (
    <RowList
      items={traits.filter(({ name }) => normaliseSearchText(name).includes(normalisedText))}
      getKey={(trait) => trait.id}
      renderRow={renderRow}
      header={
        <TextField
          label={captureStrings.searchTraits}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
        />
      }
      empty={
        <MessageView
          icon={SearchX}
          title={captureStrings.noTraitMatchTitle}
          reason={captureStrings.noTraitMatchReason}
        />
      }
    />
  );
}

export function TraitPickerSheet({
  traits,
  selectedTraitId,
  onSelect,
  onClose,
}: TraitPickerSheetProps): ReactElement {
  const isSearchable = traits.length >= MIN_SEARCHABLE_COUNT;
  const renderRow = (trait: Trait): ReactElement => (
    <ChoiceRow
      key={trait.id}
      role="radio"
      title={trait.name}
      subtitle={captureStrings.describeTrait(trait)}
      isChecked={trait.id === selectedTraitId}
      onPress={() => onSelect(trait)}
    />
  );
  return (
    <SheetDialog title={captureStrings.chooseTrait} isScrollable={!isSearchable} onClose={onClose}>
      {isSearchable ? (
        <SearchableTraitList traits={traits} renderRow={renderRow} />
      ) : (
        <RowGroup>{traits.map(renderRow)}</RowGroup>
      )}
    </SheetDialog>
  );
}
