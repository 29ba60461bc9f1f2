import { Platform, type AccessibilityActionEvent, type ViewProps } from 'react-native';

const KEY_DIRECTIONS: Record<string, 1 | -1> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** Makes something that is dragged work in steps too: by a screen reader's swipes, or arrow keys. */
export function stepperProps(
  label: string,
  readout: string,
  onStep: (direction: 1 | -1) => void,
): ViewProps {
  const named = { accessible: true, 'aria-label': label, 'aria-valuetext': readout };
  if (Platform.OS === 'web') {
    const onKeyDown = (event: KeyboardEvent) => {
      const direction = KEY_DIRECTIONS[event.key];
      if (direction === undefined) return;
      event.preventDefault();
      onStep(direction);
    };
    return { ...named, role: 'slider', tabIndex: 0, ...{ onKeyDown } };
  }
  return {
    ...named,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event: AccessibilityActionEvent) =>
      onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
