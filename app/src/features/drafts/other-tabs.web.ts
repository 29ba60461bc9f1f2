import type * as Phone from './other-tabs';

/** AsyncStorage is `localStorage` here, which reports each change to every tab but its author. */
export const watchOtherTabs: typeof Phone.watchOtherTabs = (onStored) =>
  addEventListener('storage', ({ key, newValue }) => key !== null && onStored(key, newValue));
