import type { Flow } from '../flow';

export const JOURNAL_FLOWS: Flow[] = [];
