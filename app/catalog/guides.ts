export * from './guides/dayBagPresets';
export * from './guides/microChallenges';
export * from './guides/transitCards';
export * from './guides/travelReminders';
