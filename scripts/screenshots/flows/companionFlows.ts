import type { Flow } from '../flow';

export const COMPANION_FLOWS: Flow[] = [];
