import { VIDEO_CATEGORIES, type Category } from '@svs/api';

import { Chip } from './chip';

export const categoryName = (category: Category): string =>
  category.charAt(0).toUpperCase() + category.slice(1);

interface CategoryChipsProps {
  selected: readonly Category[];
  role?: 'radio' | 'checkbox';
  onPress: (category: Category) => void;
}

/** The seven categories, for a `ChipCloud` or a `ChipStrip`. */
export function CategoryChips({ selected, role, onPress }: CategoryChipsProps) {
  return VIDEO_CATEGORIES.map((category) => (
    <Chip
      key={category}
      role={role}
      label={categoryName(category)}
      selected={selected.includes(category)}
      onPress={() => onPress(category)}
    />
  ));
}
