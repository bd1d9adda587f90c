import type { HomeCity } from '../../catalog/homeCities';
import { SPACING } from '../../constants/layout';
import { useCatalogText } from '../../hooks/useCatalogText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

interface CityRowProps {
  city: HomeCity;
  isSelected: boolean;
  onSelect: (city: HomeCity) => void;
}

export function CityRow({ city, isSelected, onSelect }: CityRowProps) {
  const { getContentText, getCountryName } = useCatalogText();
  return (
    <Card isSmall style={{ paddingVertical: SPACING.sm }}>
      <ListRow
        icon={isSelected ? 'home' : 'location'}
        tone={isSelected ? 'accent' : 'link'}
        title={getContentText('cities', city.id)}
        subtitle={getCountryName(city.countryCode)}
        isSelected={isSelected}
        onPress={() => onSelect(city)}
      />
    </Card>
  );
}
