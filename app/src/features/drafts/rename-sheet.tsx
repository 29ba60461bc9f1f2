import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { SPACE } from '@/constants/design-tokens';

import { draftTitle } from './draft-actions';
import type { Draft } from './draft-format';
import { changeDraft } from './draft-store';

const LONGEST_NAME = 120;

export function RenameSheet({ draft, onClose }: { draft: Draft; onClose: () => void }) {
  const [name, setName] = useState(draft.name ?? '');
  const save = () => {
    void changeDraft(draft.id, (current) => ({ ...current, name: name.trim() || null }));
    onClose();
  };
  return (
    <Sheet visible title="Rename draft" onClose={onClose}>
      <View style={{ padding: SPACE.md, paddingTop: 0, gap: SPACE.md }}>
        <TextField
          label="Name"
          placeholder={draftTitle(draft)}
          value={name}
          maxLength={LONGEST_NAME}
          autoFocus
          enterKeyHint="done"
          onChangeText={setName}
          onSubmitEditing={save}
        />
        <Button label="Save" onPress={save} />
      </View>
    </Sheet>
  );
}
