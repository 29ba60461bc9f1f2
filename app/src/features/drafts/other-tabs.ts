/** A phone runs one copy of the app, so nothing else changes what it stores. */
export const watchOtherTabs: (
  onStored: (key: string, text: string | null) => void,
) => void = () => {};
