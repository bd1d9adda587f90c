import licences from '../app/constants/licences.generated.json';
import { messages } from '../app/i18n/locales/en';
import packageManifest from '../package.json';

const MAX_BYTE_COUNT = 60_000;

describe('the list that `npm run licences` generates', () => {
  it('names every production dependency', () => {
    const listedNames = licences.packages.map(({ name }) => name);
    expect(Object.keys(packageManifest.dependencies).filter((name) => !listedNames.includes(name))).toEqual(
      [],
    );
  });

  it('describes the use of each data set', () => {
    expect(licences.data.map(({ use }) => use)).toEqual(Object.keys(messages.settings.licences.dataUses));
  });

  it('stays within its size budget', () => {
    expect(Buffer.byteLength(JSON.stringify(licences))).toBeLessThan(MAX_BYTE_COUNT);
  });
});
