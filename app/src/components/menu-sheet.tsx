import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { Platform, ScrollView } from 'react-native';

import { SPACE } from '@/constants/design-tokens';

import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface MenuChoice {
  label: string;
  icon: LucideIcon;
  destructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  visible: boolean;
  title: string;
  choices: readonly MenuChoice[];
  onClose: () => void;
}

/** Keep it mounted while it closes: on iOS the choice runs only once the sheet has gone. */
export function MenuSheet({ visible, title, choices, onClose }: MenuSheetProps) {
  const chosen = useRef<MenuChoice>(null);
  const runChosen = () => {
    const choice = chosen.current;
    chosen.current = null;
    choice?.onPress();
  };
  const choose = (choice: MenuChoice) => {
    chosen.current = choice;
    onClose();
    // iOS drops an alert or sheet that is presented while another is still leaving.
    if (Platform.OS !== 'ios') runChosen();
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose} onGone={runChosen}>
      <ScrollView contentContainerStyle={{ paddingBottom: SPACE.sm }}>
        {choices.map((choice) => (
          <ListRow key={choice.label} {...choice} onPress={() => choose(choice)} />
        ))}
      </ScrollView>
    </Sheet>
  );
}
