import { useEffect, useState } from 'react';

import { fileStore } from './kept-files';

/** The URL of a kept file: undefined while it is looked up, and null if the file is gone. */
export function useFileUrl(uri: string | null): string | null | undefined {
  const [found, setFound] = useState<{ uri: string; url: string | null }>();
  useEffect(() => {
    if (uri === null) return;
    let wanted = true;
    void fileStore
      .urlOf(uri)
      .catch(() => null)
      .then((url) => wanted && setFound({ uri, url }));
    return () => {
      wanted = false;
    };
  }, [uri]);
  if (uri === null) return null;
  return found?.uri === uri ? found.url : undefined;
}
