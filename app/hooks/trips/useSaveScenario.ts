import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../contexts/ToastContext';
import { useUserData } from '../../contexts/UserDataContext';
import { buildPlan } from '../../domain/plans/buildPlan';
import { getDefaultVariantKind } from '../../domain/plans/variants';
import { findOpenTrip, saveTrip } from '../../domain/trips/saveTrip';
import type { Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';
import { useSave } from '../useSave';

/**
 * The first press saves a trip and the next one opens it. Without `variantKind`, it saves the variant
 * of the scenario's ideal length, and a saved trip of any variant counts.
 */
export function useSaveScenario(scenario: Scenario, variantKind?: VariantKind) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSave();
  const showToast = useShowToast();
  const savedTripId = useUserData((data) => findOpenTrip(data.trips, scenario.id, variantKind)?.id);

  async function saveOrOpenTrip() {
    if (savedTripId) {
      navigation.navigate('TripDetail', { tripId: savedTripId });
      return;
    }
    const plan = buildPlan(scenario, variantKind ?? getDefaultVariantKind(scenario));
    if (await save((data, context) => saveTrip(data, scenario, plan, context))) {
      showToast({
        message: t('scenario.savedMessage'),
        action: {
          label: t('scenario.viewBoard'),
          onPress: () => navigation.navigate('Board', { tab: 'trips' }, { pop: true }),
        },
      });
    }
  }

  return { isSaved: savedTripId !== undefined, saveOrOpenTrip };
}
