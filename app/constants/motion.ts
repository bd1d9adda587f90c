export const PRESS_SCALE = 0.97;
export const PRESS_DURATION_MS = 120;
export const TRANSITION_DURATION_MS = 340;
export const STAGGER_DELAY_MS = 60;
