import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROMPTS } from '../../catalog/prompts';
import { useDailyPrompt } from '../../hooks/journal/useDailyPrompt';
import { ActionCard } from '../common/ActionCard';
import { PromptDeckSheet } from './PromptDeckSheet';

export function PromptDeckCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dailyPrompt = useDailyPrompt();
  const [isDeckOpen, setIsDeckOpen] = useState(false);
  return (
    <>
      <ActionCard
        icon="albums"
        gradient="secondary"
        overline={t('journal.deck.title')}
        title={t(`journal.prompts.${dailyPrompt.id}.question`)}
        subtitle={t('journal.deck.promptCount', { count: PROMPTS.length })}
        onPress={() => setIsDeckOpen(true)}
      />
      {isDeckOpen && (
        <PromptDeckSheet
          onSelect={(prompt) => navigation.navigate('EntryEditor', { promptId: prompt.id })}
          onClose={() => setIsDeckOpen(false)}
        />
      )}
    </>
  );
}
