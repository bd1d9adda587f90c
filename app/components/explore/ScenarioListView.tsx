import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { WiderScope } from '../../domain/discovery/scope';
import type { Scenario } from '../../types/catalog';
import type { VariantKind } from '../../types/plan';
import { ListScreen } from '../common/screen/ListScreen';
import type { ScreenFrameProps } from '../common/screen/ScreenFrame';
import { ScenarioCard } from '../scenario/ScenarioCard';
import { WiderScopeOffer } from './WiderScopeOffer';

interface ScenarioListViewProps extends ScreenFrameProps {
  scenarios: readonly Scenario[];
  listHeader: ReactNode;
  /** Offered after the last card or `emptyState`. It is the empty state of a list that has no other. */
  widerScope?: WiderScope | null;
  emptyState?: ReactElement;
  variantKind?: VariantKind;
  searchQuery?: string;
}

/** The virtualized screen behind every list of scenarios. */
export function ScenarioListView({
  scenarios,
  widerScope,
  emptyState,
  variantKind,
  searchQuery,
  ...screenProps
}: ScenarioListViewProps) {
  return (
    <ListScreen
      {...screenProps}
      items={scenarios}
      getItemKey={(scenario) => scenario.id}
      renderItem={(scenario) => (
        <ScenarioCard scenario={scenario} variantKind={variantKind} searchQuery={searchQuery} />
      )}
      initialItemCount={3}
      emptyState={emptyState && <View style={styles.emptyState}>{emptyState}</View>}
      listFooter={
        widerScope ? (
          <WiderScopeOffer widerScope={widerScope} isEmptyState={scenarios.length === 0 && !emptyState} />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingBottom: SPACING.gutter },
});
