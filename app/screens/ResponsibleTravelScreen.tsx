import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_CATEGORIES, TRAVEL_REMINDERS, type ReminderCategory } from '../catalog/guides';
import { Card } from '../components/common/Card';
import { Divider } from '../components/common/Divider';
import { Screen } from '../components/common/screen/Screen';
import { SectionTitle } from '../components/common/SectionTitle';
import { ChipGroup } from '../components/common/ChipGroup';
import { FeaturedTip } from '../components/companion/FeaturedTip';
import { TipRow } from '../components/companion/TipRow';
import { REMINDER_CATEGORY_STYLES } from '../components/companion/topicStyles';
import { toCalendarDate } from '../domain/calendarDate';
import { getDailyReminder } from '../domain/companion/dailyReminder';
import { useNow } from '../hooks/useNow';

export function ResponsibleTravelScreen() {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] = useState<ReminderCategory | null>(null);
  const categories = selectedCategory ? [selectedCategory] : REMINDER_CATEGORIES;
  const dailyReminder = getDailyReminder(TRAVEL_REMINDERS, toCalendarDate(useNow()));
  return (
    <Screen
      sceneId="forest"
      title={t('companion.tools.responsible')}
      subtitle={t('companion.hints.responsible')}
    >
      {dailyReminder && (
        <FeaturedTip
          icon={dailyReminder.icon}
          overline={t('companion.responsible.today')}
          title={t(`guides.travelReminders.${dailyReminder.id}.title`)}
          text={t(`guides.travelReminders.${dailyReminder.id}.text`)}
        />
      )}
      <ChipGroup<ReminderCategory | null>
        label={t('companion.category')}
        selectedValue={selectedCategory}
        onSelect={setSelectedCategory}
        options={[
          { value: null, label: t('companion.all') },
          ...REMINDER_CATEGORIES.map((category) => ({
            value: category,
            label: t(`guides.reminderCategories.${category}`),
            icon: REMINDER_CATEGORY_STYLES[category].icon,
          })),
        ]}
      />
      {categories.map((category) => (
        <Fragment key={category}>
          <SectionTitle
            icon={REMINDER_CATEGORY_STYLES[category].icon}
            title={t(`guides.reminderCategories.${category}`)}
          />
          <Card>
            {TRAVEL_REMINDERS.filter((reminder) => reminder.category === category).map(
              ({ id, icon }, index) => (
                <Fragment key={id}>
                  {index > 0 && <Divider />}
                  <TipRow
                    icon={icon}
                    tone={REMINDER_CATEGORY_STYLES[category].tone}
                    title={t(`guides.travelReminders.${id}.title`)}
                    text={t(`guides.travelReminders.${id}.text`)}
                  />
                </Fragment>
              ),
            )}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
