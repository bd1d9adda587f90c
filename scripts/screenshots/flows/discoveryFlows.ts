import type { Flow } from '../flow';

export const DISCOVERY_FLOWS: Flow[] = [];
