import type { Scenario } from '../../types/catalog';
import { TIMES_OF_DAY, type Plan, type PlanStep, type TimeOfDay, type VariantKind } from '../../types/plan';
import { hashText } from '../hash';
import { getActivityPools, pickActivityId } from './activities';
import { createPointStep } from './createPointStep';
import { pickDayTitleId } from './dayTitles';
import { getDishes, getDishSentenceIds, isServedAt, type Dish } from './dishes';
import { outlineOneDay, outlineSevenDays, outlineThreeDays, outlineWeekend } from './durationOutlines';
import type { DayOutline, PlanOutline } from './outline';
import { pickUnused } from './pickUnused';
import { outlineFoodDay, outlinePhotoWalk, outlineRainyDay } from './themedDayOutlines';
import { outlineActive, outlineFamilyEasy, outlineLowEnergy, outlineNoCrowd } from './themedWeekendOutlines';

const MAX_STEPS_PER_DAY = 4;

const OUTLINE_BUILDERS: Record<VariantKind, (scenario: Scenario) => PlanOutline> = {
  oneDay: (scenario) => outlineOneDay(scenario.pointsOfInterest),
  weekend: (scenario) => outlineWeekend(scenario.pointsOfInterest),
  threeDay: (scenario) => outlineThreeDays(scenario.pointsOfInterest),
  sevenDay: (scenario) => outlineSevenDays(scenario.pointsOfInterest),
  rainyDay: (scenario) => outlineRainyDay(scenario.pointsOfInterest),
  lowEnergy: (scenario) => outlineLowEnergy(scenario.pointsOfInterest),
  active: (scenario) => outlineActive(scenario.pointsOfInterest),
  noCrowd: (scenario) => outlineNoCrowd(scenario.pointsOfInterest),
  photoWalk: (scenario) => outlinePhotoWalk(scenario.pointsOfInterest),
  foodSlow: (scenario) => outlineFoodDay(scenario.pointsOfInterest, scenario.dishes.length),
  familyEasy: (scenario) => outlineFamilyEasy(scenario.pointsOfInterest, scenario.familyFriendly),
};

interface DayDraft {
  day: number;
  outline: DayOutline;
  steps: PlanStep[];
  dishCount: number;
}

interface PlanDraft {
  days: DayDraft[];
  usedSentenceIds: string[];
}

function isTimeFree({ steps }: DayDraft, timeOfDay: TimeOfDay): boolean {
  return steps.length < MAX_STEPS_PER_DAY && !steps.some((step) => step.timeOfDay === timeOfDay);
}

function addStep(plan: PlanDraft, dayDraft: DayDraft, step: PlanStep): void {
  dayDraft.steps.push(step);
  plan.usedSentenceIds.push(step.sentenceId);
}

/** An activity's heading and sentence share one id. */
function addActivity(
  plan: PlanDraft,
  dayDraft: DayDraft,
  timeOfDay: TimeOfDay,
  activityId: string | undefined,
): void {
  if (activityId) {
    addStep(plan, dayDraft, {
      day: dayDraft.day,
      timeOfDay,
      heading: { kind: 'activity', activityId },
      sentenceId: activityId,
    });
  }
}

function addOutlinedSteps(plan: PlanDraft, variantKind: VariantKind): void {
  for (const dayDraft of plan.days) {
    const { visits, fixedActivities = {} } = dayDraft.outline;
    for (const timeOfDay of TIMES_OF_DAY) {
      const point = visits.find((visit) => visit.timeOfDay === timeOfDay)?.point;
      if (point) {
        addStep(
          plan,
          dayDraft,
          createPointStep(point, dayDraft.day, timeOfDay, plan.usedSentenceIds, variantKind),
        );
      } else {
        addActivity(plan, dayDraft, timeOfDay, fixedActivities[timeOfDay]);
      }
    }
  }
}

/** Adds `dish` to the day with the fewest visits that can serve it, so that such a day has a named step. */
function addDish(plan: PlanDraft, dish: Dish): void {
  const candidateDays = plan.days
    .filter(({ dishCount, outline }) => dishCount < (outline.maxDishCount ?? 1))
    .sort(
      (first, second) => first.outline.visits.length - second.outline.visits.length || first.day - second.day,
    );
  for (const dayDraft of candidateDays) {
    const freeTimes = dayDraft.outline.dishTimes.filter(
      (time) => isServedAt(dish, time) && isTimeFree(dayDraft, time),
    );
    // Of two dishes of one category, one is lunch and the other dinner, so each has its own sentence.
    const timeOfDay =
      freeTimes.find((time) => !plan.usedSentenceIds.includes(getDishSentenceIds(dish, time)[0])) ??
      freeTimes[0];
    const sentenceId = timeOfDay && pickUnused(getDishSentenceIds(dish, timeOfDay), plan.usedSentenceIds);
    if (timeOfDay && sentenceId) {
      addStep(plan, dayDraft, {
        day: dayDraft.day,
        timeOfDay,
        heading: { kind: 'dish', name: dish.name, category: dish.category },
        sentenceId,
      });
      dayDraft.dishCount += 1;
      return;
    }
  }
}

function addFillerActivities(plan: PlanDraft, scenario: Scenario, variantKind: VariantKind): void {
  const pools = getActivityPools(scenario, variantKind);
  const offset = hashText(scenario.id) + variantKind.length;
  for (const dayDraft of plan.days) {
    for (const timeOfDay of dayDraft.outline.fillerTimes) {
      if (isTimeFree(dayDraft, timeOfDay)) {
        addActivity(
          plan,
          dayDraft,
          timeOfDay,
          pickActivityId(pools, timeOfDay, plan.usedSentenceIds, offset),
        );
      }
    }
  }
}

function getDayTitleIds(days: DayOutline[]): string[] {
  const titleIds: string[] = [];
  for (const { titleId, visits } of days) {
    titleIds.push(titleId ?? pickDayTitleId(visits, titleIds));
  }
  return titleIds;
}

function compareStepTimes(first: PlanStep, second: PlanStep): number {
  return TIMES_OF_DAY.indexOf(first.timeOfDay) - TIMES_OF_DAY.indexOf(second.timeOfDay);
}

/** Builds one variant of `scenario`, with steps in chronological order. Equal arguments give equal plans. */
export function buildPlan(scenario: Scenario, variantKind: VariantKind): Plan {
  const { days, noticeId } = OUTLINE_BUILDERS[variantKind](scenario);
  const plan: PlanDraft = {
    days: days.map((outline, index) => ({ day: index + 1, outline, steps: [], dishCount: 0 })),
    usedSentenceIds: [],
  };
  addOutlinedSteps(plan, variantKind);
  getDishes(scenario).forEach((dish) => addDish(plan, dish));
  addFillerActivities(plan, scenario, variantKind);
  return {
    variantKind,
    dayTitleIds: getDayTitleIds(days),
    steps: plan.days.flatMap(({ steps }) => steps.sort(compareStepTimes)),
    ...(noticeId && { noticeId }),
  };
}
