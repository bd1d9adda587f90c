import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getCountry } from '../../catalog/countries';
import { REGION_TEMPLATES } from '../../catalog/regions';
import { SPACING } from '../../constants/layout';
import { getCountryLanguageCodes } from '../../domain/companion/countryLanguages';
import { filterPhrases, hasAlternatives } from '../../domain/companion/phrases';
import { useCatalogText } from '../../hooks/useCatalogText';
import type { Destination } from '../../hooks/companion/useDestination';
import { usePhrases, type TranslatedPhrase } from '../../hooks/companion/usePhrases';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ListScreen } from '../common/screen/ListScreen';
import { SectionTitle } from '../common/SectionTitle';
import { Column } from '../common/Stack';
import { ChipGroup } from '../common/ChipGroup';
import { CountrySelector } from './CountrySelector';
import { EmergencyNumbers } from './EmergencyNumbers';
import { FullScreenPhrase } from './FullScreenPhrase';
import { MissingLanguage } from './MissingLanguage';
import { PhraseCard } from './PhraseCard';
import { EMPTY_PHRASE_FILTER, PhraseFilters } from './PhraseFilters';
import { PHRASE_CATEGORY_STYLES } from './topicStyles';

interface PhrasebookProps {
  destination: Destination;
  onChangeDestination: (destination: Destination) => void;
}

export function Phrasebook({ destination, onChangeDestination }: PhrasebookProps) {
  const { t } = useTranslation();
  const { getContentText } = useCatalogText();
  const [filter, setFilter] = useState(EMPTY_PHRASE_FILTER);
  const [shownPhrase, setShownPhrase] = useState<TranslatedPhrase | null>(null);
  const { countryCode, languageCode } = destination;
  const phrases = usePhrases(languageCode);
  const hasPhrases = phrases.length > 0;
  const matches = filterPhrases(phrases, filter.category, filter.query);
  const languageCodes = getCountryLanguageCodes(getCountry(countryCode), REGION_TEMPLATES);
  const title = t('companion.tools.phrasebook');
  const getLanguageName = (code: string) => getContentText('phrases.languages', code);
  const selectLanguage = (code: string) => onChangeDestination({ countryCode, languageCode: code });

  function showPhrase(phrase: TranslatedPhrase) {
    Keyboard.dismiss();
    setShownPhrase(phrase);
  }

  function renderPhrase(phrase: TranslatedPhrase, index: number) {
    const { category } = phrase;
    return (
      <Column gap={SPACING.stack}>
        {matches[index - 1]?.category !== category && (
          <SectionTitle
            icon={PHRASE_CATEGORY_STYLES[category].icon}
            title={t(`phrases.categories.${category}`)}
            detail={index === 0 ? t('companion.phrasebook.tapToShow') : undefined}
          />
        )}
        <PhraseCard phrase={phrase} onShow={showPhrase} />
      </Column>
    );
  }

  const listHeader = (
    <>
      <CountrySelector toolTitle={title} countryCode={countryCode} onSelect={onChangeDestination} />
      {languageCodes.length > 1 && (
        <ChipGroup
          label={t('companion.phrasebook.language')}
          options={languageCodes.map((code) => ({ value: code, label: getLanguageName(code) }))}
          selectedValue={languageCode}
          isWrapping
          onSelect={selectLanguage}
        />
      )}
      {hasPhrases && <PhraseFilters filter={filter} onChange={setFilter} />}
      {hasPhrases && filter.category === 'help' && <EmergencyNumbers countryCode={countryCode} />}
    </>
  );

  const emptyState = hasPhrases ? (
    <EmptyState
      icon="search"
      title={t('companion.phrasebook.noMatchTitle')}
      message={t('companion.phrasebook.noMatchMessage')}
      action={{ label: t('companion.phrasebook.showAll'), onPress: () => setFilter(EMPTY_PHRASE_FILTER) }}
    />
  ) : (
    <MissingLanguage
      countryCode={countryCode}
      countryLanguageCodes={languageCodes}
      onSelectLanguage={selectLanguage}
    />
  );

  return (
    <>
      <ListScreen
        sceneId="city"
        // The small picture leaves room for the matches above the keyboard.
        pictureSize={filter.query === '' ? 'regular' : 'small'}
        title={title}
        subtitle={getLanguageName(languageCode)}
        listHeader={listHeader}
        items={matches}
        itemGap={SPACING.sm}
        getItemKey={(phrase) => phrase.id}
        renderItem={renderPhrase}
        emptyState={emptyState}
        listFooter={
          matches.some((phrase) => hasAlternatives(phrase.text)) ? (
            <AppText preset="caption" color="muted" isCentered>
              {t('companion.phrasebook.alternatives')}
            </AppText>
          ) : undefined
        }
      />
      {shownPhrase && <FullScreenPhrase phrase={shownPhrase} onClose={() => setShownPhrase(null)} />}
    </>
  );
}
