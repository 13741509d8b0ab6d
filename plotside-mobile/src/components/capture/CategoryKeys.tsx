import { memo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { splitIntoRows } from '../../utils/grid';
import { KeyGrid } from '../ui/KeyGrid';

const MAX_ROW_COUNT = 4;
const MAX_HEIGHT = 242;
/** Cuts through the last visible row, which shows that there are more. */
const SCROLLING_HEIGHT = 222;
/** The longest name that fits a key on a 360 dp screen, with 2, 3, 4 and 5 columns. */
const MAX_NAME_LENGTHS = [32, 11, 7, 3];

/** As square a grid as the longest name allows. */
function computeColumnCount(categories: readonly string[]): number {
  const nameLength = Math.max(...categories.map((category) => category.length));
  const maxCount = 1 + MAX_NAME_LENGTHS.filter((maxLength) => nameLength <= maxLength).length;
  const squareCount = categories.length === 3 ? 3 : Math.ceil(Math.sqrt(categories.length));
  return Math.min(squareCount, maxCount);
}

interface CategoryKeysProps {
  categories: readonly string[];
  selectedCategory?: string;
  onSelect(category: string): void;
}

export const CategoryKeys = memo(function CategoryKeys({
  categories,
  selectedCategory,
  onSelect,
}: CategoryKeysProps): ReactElement {
  const keys = categories.map((category) => ({
    label: category,
    isSelected: category === selectedCategory,
    onPress: () => onSelect(category),
  }));
  const rows = splitIntoRows(keys, computeColumnCount(categories));
  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={{
        flexGrow: 0,
        maxHeight: rows.length > MAX_ROW_COUNT ? SCROLLING_HEIGHT : MAX_HEIGHT,
      }}
    >
      <KeyGrid rows={rows} />
    </ScrollView>
  );
});
