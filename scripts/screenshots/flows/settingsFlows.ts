import type { Flow } from '../flow';

export const SETTINGS_FLOWS: Flow[] = [];
