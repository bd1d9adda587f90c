import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');

export const SCENARIO_DIRECTORY = path.join(APP_DIRECTORY, 'catalog/scenarios');
export const ARTWORK_DIRECTORY = path.join(APP_DIRECTORY, 'assets/artwork');
export const CARD_DIRECTORY = path.join(ARTWORK_DIRECTORY, 'cards');
export const ILLUSTRATION_DIRECTORY = path.join(ARTWORK_DIRECTORY, 'illustrations');
export const ICON_DIRECTORY = path.join(APP_DIRECTORY, 'assets/icons');
export const TABLE_DIRECTORY = path.join(APP_DIRECTORY, 'constants/artwork');
