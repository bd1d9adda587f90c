import type { Flow } from '../flow';

export const PREPARATION_FLOWS: Flow[] = [];
