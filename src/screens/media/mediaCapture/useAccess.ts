import { useEffect, useState } from 'react';

/** Asks once for a permission. Null until the answer comes. */
export function useAccess(askFor: (() => Promise<boolean>) | null): boolean | null {
  const [granted, setGranted] = useState<boolean | null>(null);
  useEffect(() => void askFor?.().then(setGranted), [askFor]);
  return granted;
}
