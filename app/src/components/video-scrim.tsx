import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { View, type ViewProps } from 'react-native';

import { SCRIM } from '@/constants/design-tokens';

/** The surface of a control that floats over a picture: glass where iOS has it, flat elsewhere. */
export function VideoScrim({ style, ...rest }: ViewProps) {
  return isLiquidGlassAvailable() ? (
    // Regular glass flips between light and dark as the picture changes.
    <GlassView
      glassEffectStyle="clear"
      colorScheme="dark"
      tintColor={SCRIM.light}
      style={style}
      {...rest}
    />
  ) : (
    <View style={[{ backgroundColor: SCRIM.light }, style]} {...rest} />
  );
}
