import type { Flow } from '../flow';

export const PLANNING_FLOWS: Flow[] = [];
