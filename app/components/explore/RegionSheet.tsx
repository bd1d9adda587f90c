import { useTranslation } from 'react-i18next';
import { CONTINENT_IDS, COUNTRY_CODES_BY_CONTINENT } from '../../catalog/continents';
import { SPACING } from '../../constants/layout';
import { useLanguage } from '../../contexts/LanguageContext';
import type { RegionFilter } from '../../domain/discovery/filters';
import { useFilterText } from '../../hooks/discovery/useFilterText';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { Column, Row } from '../common/Stack';

interface RegionSheetProps {
  region: RegionFilter | undefined;
  onSelect: (region: RegionFilter | undefined) => void;
  onClose: () => void;
}

const CONTINENTS = CONTINENT_IDS.map((id) => ({ id, countryCodes: COUNTRY_CODES_BY_CONTINENT[id] }));

export function RegionSheet({ region, onSelect, onClose }: RegionSheetProps) {
  const { t } = useTranslation();
  const { localeTag } = useLanguage();
  const { getRegionLabel } = useFilterText();
  const collator = new Intl.Collator(localeTag);

  const toOption = (value: RegionFilter) => ({ value, label: getRegionLabel(value) });
  const getCountryOptions = ({ countryCodes }: RegionFilter) =>
    countryCodes
      .map((countryCode) => toOption({ id: countryCode, countryCodes: [countryCode] }))
      .sort((first, second) => collator.compare(first.label, second.label));
  const renderOptions = (options: { value: RegionFilter | undefined; label: string }[]) => (
    <Row role="radiogroup" isWrapping gap={SPACING.xs}>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value?.id === region?.id}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );

  return (
    <Sheet title={t('discovery.filters.names.region')} onClose={onClose}>
      {renderOptions([{ value: undefined, label: t('discovery.filters.any') }, ...CONTINENTS.map(toOption)])}
      {CONTINENTS.map((continent) => (
        <Column key={continent.id} gap={SPACING.sm} style={{ paddingTop: SPACING.xs }}>
          <AppText preset="overline" color="accent" role="heading" style={{ paddingLeft: SPACING.xxs }}>
            {getRegionLabel(continent)}
          </AppText>
          {renderOptions(getCountryOptions(continent))}
        </Column>
      ))}
    </Sheet>
  );
}
