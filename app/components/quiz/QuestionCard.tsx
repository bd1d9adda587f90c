import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { QUIZ_ARTWORK } from '../../constants/artwork';
import { SPACING } from '../../constants/layout';
import type { QuizOption, QuizQuestion } from '../../types/quiz';
import { AppText } from '../common/AppText';
import { ArtworkTile } from '../common/ArtworkTile';
import { FadeIn } from '../common/FadeIn';
import { Column } from '../common/Stack';
import { TileGrid } from '../common/TileGrid';

interface QuestionCardProps {
  question: QuizQuestion;
  selectedOption?: QuizOption;
  onAnswer: (option: QuizOption) => void;
}

const TILE_HEIGHT_FRACTION = 0.195;

export function QuestionCard({ question, selectedOption, onAnswer }: QuestionCardProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const title = t(`questions.${question.id}.title`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Column gap={SPACING.gutter}>
      <FadeIn style={{ gap: SPACING.xs, paddingHorizontal: SPACING.xxs, paddingTop: SPACING.xs }}>
        <AppText preset="title" role="heading">
          {title}
        </AppText>
        <AppText color="muted">{t(`questions.${question.id}.hint`)}</AppText>
      </FadeIn>
      <TileGrid>
        {question.options.map((option, index) => (
          <FadeIn key={option.id} index={index} style={{ flexGrow: 1 }}>
            <ArtworkTile
              source={QUIZ_ARTWORK[option.id]}
              label={t(`questions.options.${option.id}`)}
              isSelected={option === selectedOption}
              onPress={() => onAnswer(option)}
              style={{ flexGrow: 1, minHeight: height * TILE_HEIGHT_FRACTION }}
            />
          </FadeIn>
        ))}
      </TileGrid>
    </Column>
  );
}
