import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { addSuggestedCategory, type SuggestionId } from '../../domain/preparation/budget';
import { useBudget } from '../../hooks/preparation/useBudget';
import { useSave } from '../../hooks/useSave';
import { Chip } from '../common/Chip';
import { SectionTitle } from '../common/SectionTitle';
import { Column, Row } from '../common/Stack';
import { getCategoryIcon } from './appearance';

export function CategorySuggestions({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const save = useSave();
  const { suggestionIds, defaultCurrency } = useBudget(tripId);
  if (suggestionIds.length === 0) return null;

  function addCategory(nameId: SuggestionId) {
    void save((data, context) =>
      addSuggestedCategory(data, { tripId, nameId, currency: defaultCurrency }, context),
    );
  }

  return (
    <Column gap={SPACING.md} style={{ paddingTop: SPACING.xxs }}>
      <SectionTitle icon="add-circle" title={t('preparation.budget.quickAdd')} />
      <Row isWrapping>
        {suggestionIds.map((nameId) => (
          <Chip
            key={nameId}
            role="button"
            label={t(`preparation.suggestions.${nameId}`)}
            icon={getCategoryIcon(nameId)}
            iconColor={colors.accent}
            onPress={() => addCategory(nameId)}
          />
        ))}
      </Row>
    </Column>
  );
}
