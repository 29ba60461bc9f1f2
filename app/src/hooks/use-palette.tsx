import { createContext, use, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { DARK, LIGHT, type Palette } from '@/constants/design-tokens';
import { rememberedStore } from '@/utils/remembered-store';

export type AppearanceChoice = 'system' | 'light' | 'dark';

export const useAppearance = rememberedStore<{ choice: AppearanceChoice }>('appearance', {
  choice: 'system',
});

const KeptDark = createContext(false);

/** For screens that show video, whatever the appearance. */
export const AlwaysDark = ({ children }: PropsWithChildren) => (
  <KeptDark value>{children}</KeptDark>
);

export function usePalette(): Palette {
  const system = useColorScheme();
  const choice = useAppearance((appearance) => appearance.choice);
  const scheme = choice === 'system' ? system : choice;
  return use(KeptDark) || scheme === 'dark' ? DARK : LIGHT;
}
