import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Like the preset's, but it reports its dismissal as iOS does. */
export function FakeModal({ visible = true, onDismiss, children, ...rest }) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? <View {...rest}>{children}</View> : null;
}
