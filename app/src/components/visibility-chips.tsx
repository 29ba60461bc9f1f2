import { VISIBILITIES, type Visibility } from '@svs/api';
import { View } from 'react-native';

import { SPACE } from '@/constants/design-tokens';

import { Chip, ChipCloud } from './chip';
import { FieldLabel, FieldNote } from './text-field';

const WORDS: Record<Visibility, { label: string; help: string }> = {
  public: { label: 'Public', help: 'Anyone can watch it.' },
  followers: { label: 'Followers', help: 'Only people who follow you can watch it.' },
  private: { label: 'Private', help: 'Only you can watch it.' },
};

export function VisibilityChips({
  value,
  onChange,
}: {
  value: Visibility;
  onChange: (value: Visibility) => void;
}) {
  return (
    <View style={{ gap: SPACE.xs }}>
      <FieldLabel label="Who can watch" />
      <ChipCloud>
        {VISIBILITIES.map((visibility) => (
          <Chip
            key={visibility}
            label={WORDS[visibility].label}
            selected={visibility === value}
            onPress={() => onChange(visibility)}
          />
        ))}
      </ChipCloud>
      <FieldNote help={WORDS[value].help} />
    </View>
  );
}
