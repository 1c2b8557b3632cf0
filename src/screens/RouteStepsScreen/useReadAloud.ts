import {useEffect, useState} from 'react';

import {useAnnouncer} from '@/runtime/AppRuntimeContext';

interface ReadAloud {
  isReading: boolean;
  toggleReading(): void;
}

/** Reads `texts`, which must keep their identity between renders. Leaving the screen stops the reading. */
export function useReadAloud(texts: string[]): ReadAloud {
  const announcer = useAnnouncer();
  const [isReading, setIsReading] = useState(false);

  useEffect(
    () =>
      isReading
        ? announcer.readAloud(texts, () => setIsReading(false))
        : undefined,
    [announcer, isReading, texts],
  );

  return {isReading, toggleReading: () => setIsReading(!isReading)};
}
