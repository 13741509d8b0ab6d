import type { AppAdapters } from '../adapters/app-adapters';
import { createRequiredContext } from '../utils/required-context';

export const [AdaptersProvider, useAdapters] = createRequiredContext<AppAdapters>('Adapters');
