import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PHRASEBOOK_LANGUAGE_CODES } from '../../catalog/phrasebook';
import { useCatalogText } from '../../hooks/useCatalogText';
import { EmptyState } from '../common/EmptyState';

interface MissingLanguageProps {
  countryCode: string;
  countryLanguageCodes: string[];
  onSelectLanguage: (languageCode: string) => void;
}

/** Says that the phrasebook lacks a language, and offers another language of the country if it has one. */
export function MissingLanguage({
  countryCode,
  countryLanguageCodes,
  onSelectLanguage,
}: MissingLanguageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getContentText } = useCatalogText();
  const availableCode = countryLanguageCodes.find((code) => PHRASEBOOK_LANGUAGE_CODES.includes(code));
  const cultureAction = {
    label: t('companion.tools.culture'),
    onPress: () => navigation.navigate('CultureCompass', { countryCode }),
  };
  const languageAction =
    availableCode === undefined
      ? undefined
      : {
          label: t('companion.phrasebook.useLanguage', {
            language: getContentText('phrases.languages', availableCode),
          }),
          onPress: () => onSelectLanguage(availableCode),
        };
  return (
    <EmptyState
      icon="chatbubbles"
      archetypeIds={['villageSlowTrip', 'cityWander', 'oldTownWeekend']}
      title={t('companion.phrasebook.missingTitle')}
      message={t('companion.phrasebook.missingMessage')}
      action={languageAction ?? cultureAction}
      secondaryAction={languageAction && cultureAction}
    />
  );
}
