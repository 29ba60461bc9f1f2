import { StyleSheet, View } from 'react-native';

export const ThirdsGrid = () => (
  <View testID="thirds-grid" style={styles.grid}>
    <View style={[styles.band, styles.upright]} />
    <View style={[styles.band, styles.level]} />
  </View>
);

const THIRD = '33.33%';

const styles = StyleSheet.create({
  grid: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  band: { ...StyleSheet.absoluteFill, borderColor: 'rgba(255,255,255,0.45)' },
  upright: { left: THIRD, right: THIRD, borderLeftWidth: 1, borderRightWidth: 1 },
  level: { top: THIRD, bottom: THIRD, borderTopWidth: 1, borderBottomWidth: 1 },
});
