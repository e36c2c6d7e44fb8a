// A browser gives fixes only while its page is in view.
import type { Fix } from '@/coordinates/fix';

export async function startScreenOffFixes(_onFixes: (fixes: Fix[]) => Promise<unknown>): Promise<void> {}

export async function stopScreenOffFixes(): Promise<void> {}
