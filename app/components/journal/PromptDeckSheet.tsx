import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROMPTS, type Prompt } from '../../catalog/prompts';
import { SPACING } from '../../constants/layout';
import { useDailyPrompt } from '../../hooks/journal/useDailyPrompt';
import type { JournalCategory } from '../../types/journal';
import { ActionCard } from '../common/ActionCard';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { CATEGORY_APPEARANCES } from './appearance';
import { CategoryChips } from './CategoryChips';

interface PromptDeckSheetProps {
  onSelect: (prompt: Prompt) => void;
  onClose: () => void;
}

export function PromptDeckSheet({ onSelect, onClose }: PromptDeckSheetProps) {
  const { t } = useTranslation();
  const dailyPrompt = useDailyPrompt();
  const [category, setCategory] = useState<JournalCategory>('place');
  const prompts = PROMPTS.filter((prompt) => prompt.category === category && prompt !== dailyPrompt);

  function selectPrompt(prompt: Prompt) {
    onClose();
    onSelect(prompt);
  }

  return (
    <Sheet title={t('journal.deck.title')} onClose={onClose}>
      <ActionCard
        icon={dailyPrompt.icon}
        gradient="secondary"
        overline={t('journal.deck.today')}
        title={t(`journal.prompts.${dailyPrompt.id}.question`)}
        subtitle={t(`journal.prompts.${dailyPrompt.id}.hint`)}
        onPress={() => selectPrompt(dailyPrompt)}
      />
      <CategoryChips selectedCategory={category} onSelect={setCategory} />
      <Card style={{ padding: SPACING.stack, gap: SPACING.md }}>
        {prompts.map((prompt, index) => (
          <Fragment key={prompt.id}>
            {index > 0 && <Divider />}
            <ListRow
              icon={prompt.icon}
              tone={CATEGORY_APPEARANCES[category].tone}
              title={t(`journal.prompts.${prompt.id}.question`)}
              subtitle={t(`journal.prompts.${prompt.id}.hint`)}
              onPress={() => selectPrompt(prompt)}
            />
          </Fragment>
        ))}
      </Card>
    </Sheet>
  );
}
