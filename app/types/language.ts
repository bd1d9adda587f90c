export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'pl', 'tr', 'ja', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];
