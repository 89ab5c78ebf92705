import { makeStyles } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { TextBadge } from '../../components/Badges';
import { IconAction } from '../../components/buttons/IconAction';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/Icon';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import type { Customer } from '../../domain/customer';
import {
  CARD_RADIUS,
  GAP,
  ROW_HEIGHT,
  SCREEN_MARGIN,
  TOUCH_TARGET_SIZE,
} from '../../styles/metrics';

type RowProps = {
  customer: Customer;
  index: number;
  customerCount: number;
  isSelected: boolean;
  onSelect: () => void;
  onMove: (toIndex: number) => void;
};

/** A selected row shows arrows, which do the work of dragging for a screen reader. */
function SortableCustomerRow({
  customer,
  index,
  customerCount,
  isSelected,
  onSelect,
  onMove,
}: RowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function describePosition(rowIndex: number): string {
    return t('routes.order.position', {
      name: customer.name,
      position: rowIndex + 1,
      total: customerCount,
    });
  }

  function moveRow(toIndex: number): void {
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(describePosition(toIndex));
  }

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        aria-expanded={isSelected}
        aria-label={describePosition(index)}
        onPress={onSelect}
        style={styles.summary}
        testID={`order-row-${customer.id}`}
      >
        <ListRow
          title={customer.name}
          subtitle={t('ledger.customerNumber', { number: customer.number })}
          leading={<TextBadge text={String(index + 1)} />}
        />
      </Touchable>
      {isSelected ? (
        <>
          <IconAction
            icon="arrow-up"
            label={t('routes.order.moveUp')}
            isDisabled={index === 0}
            onPress={() => moveRow(index - 1)}
            testID="move-up"
          />
          <IconAction
            icon="arrow-down"
            label={t('routes.order.moveDown')}
            isDisabled={index === customerCount - 1}
            onPress={() => moveRow(index + 1)}
            testID="move-down"
          />
        </>
      ) : (
        <Sortable.Handle>
          <View style={styles.handle} testID={`drag-handle-${customer.id}`}>
            <Icon name="drag-horizontal-variant" color="muted" size={24} />
          </View>
        </Sortable.Handle>
      )}
    </View>
  );
}

type Props = { customers: Customer[]; onReorder: (customers: Customer[]) => void };

export function SortableCustomerList({ customers, onReorder }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function moveCustomer(customer: Customer, toIndex: number): void {
    const reorderedCustomers = customers.filter(({ id }) => id !== customer.id);
    reorderedCustomers.splice(toIndex, 0, customer);
    onReorder(reorderedCustomers);
  }

  return (
    // Only this list has gestures. At the app's root, this view would load Reanimated at start-up.
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <InlineNotice icon="gesture-swipe-vertical" message={t('routes.order.hint')} />
        <Sortable.Grid
          activeItemScale={1.03}
          customHandle
          data={customers}
          dragActivationDelay={0}
          // The default of 5 cancels a drag that starts quickly.
          dragActivationFailOffset={ROW_HEIGHT}
          inactiveItemOpacity={1}
          onDragEnd={({ data }) => onReorder(data)}
          overDrag="vertical"
          renderItem={({ item: customer, index }) => (
            <SortableCustomerRow
              customer={customer}
              index={index}
              customerCount={customers.length}
              isSelected={customer.id === selectedId}
              onSelect={() => setSelectedId(customer.id === selectedId ? null : customer.id)}
              onMove={toIndex => moveCustomer(customer, toIndex)}
            />
          )}
          rowGap={8}
          scrollableRef={scrollViewRef}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedRow: { borderColor: colors.primary },
  summary: { flex: 1, paddingLeft: GAP },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE + 8,
    height: ROW_HEIGHT,
  },
}));
