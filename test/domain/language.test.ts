import { getDeviceLanguage, getLocaleTag } from '../../app/domain/language';

describe('getDeviceLanguage', () => {
  it.each([
    [['pl-PL', 'en-US'], 'pl'],
    [['nl-NL', 'de-DE'], 'de'],
    [['zh-Hans-CN'], 'zh'],
    [['ko-KR'], 'en'],
  ])('maps %j to %s', (languageTags, expectedLanguage) => {
    expect(getDeviceLanguage(languageTags)).toBe(expectedLanguage);
  });
});

describe('getLocaleTag', () => {
  it.each([
    ['en', ['en-GB'], 'en-GB'],
    ['de', ['en-GB'], 'de'],
    ['pt', ['en-GB'], 'pt-BR'],
    ['zh', ['zh-TW'], 'zh-CN'],
    ['ja', ['ja-JP-u-ca-japanese'], 'ja'],
  ])('formats %s on a device with %j as %s', (language, languageTags, expectedTag) => {
    expect(getLocaleTag(language, languageTags)).toBe(expectedTag);
  });
});
