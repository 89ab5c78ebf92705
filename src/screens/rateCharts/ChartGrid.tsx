import type { FlashListRef } from '@shopify/flash-list';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/buttons/IconAction';
import { RowCard } from '../../components/Card';
import { RowList } from '../../components/layout/RowList';
import { LinkRow, RowSeparator } from '../../components/ListRow';
import { splitIntoChunks } from '../../domain/collections';
import type { ChartCell, RateChart } from '../../domain/rateChart';
import { listIrregularCells } from '../../domain/rateCharts/rateChartReview';
import { GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../styles/metrics';
import { ChartHeaderRow, ChartRateRow, FAT_COLUMN_WIDTH } from './ChartRows';
import { formatStepRange, getColumnReadingLabel } from './chartText';

const MIN_RATE_COLUMN_WIDTH = 58;
/** The list item before the first row of rates. */
const HEADER_ROW_INDEX = -1;
const STICKY_ITEM_INDEXES = [0];

type PagerProps = {
  label: string;
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
};

function ColumnPager({ label, pageIndex, pageCount, onChange }: PagerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <IconAction
        icon="chevron-left"
        label={t('rateCharts.pager.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
        testID="previous-columns"
      />
      <AppText aria-live="polite" variant="label" align="center" style={styles.pagerLabel}>
        {t('rateCharts.pager.label', { label, page: pageIndex + 1, pageCount })}
      </AppText>
      <IconAction
        icon="chevron-right"
        label={t('rateCharts.pager.next')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
        testID="next-columns"
      />
    </View>
  );
}

/** Splits the chart's column indexes into pages of even size that fit the window. */
function useColumnPages(chart: RateChart): number[][] {
  const { width } = useWindowDimensions();
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN - FAT_COLUMN_WIDTH;
  const columnIndexes = [...chart.ratesPaise[0].keys()];
  const pageCount = Math.ceil(
    columnIndexes.length / Math.floor(availableWidth / MIN_RATE_COLUMN_WIDTH),
  );
  return splitIntoChunks(columnIndexes, Math.ceil(columnIndexes.length / pageCount));
}

type Props = PropsWithChildren<{ chart: RateChart; onPressCell?: (cell: ChartCell) => void }>;

/**
 * Rows are virtualized and columns are paged, so only the visible cells of a 101 × 51 chart are
 * mounted and both sets of headings stay in view. `children` scroll above the grid.
 */
export function ChartGrid({ chart, onPressCell, children }: Props): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<number>>(null);
  const revealCountRef = useRef(0);
  const irregularCells = useMemo(() => listIrregularCells(chart), [chart]);
  const pages = useColumnPages(chart);
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const columnIndexes = pages[pageIndex];
  const visibleStepsTenths = columnIndexes.map(index => chart.columnStepsTenths[index]);

  function revealNextIrregularCell(): void {
    const { rowIndex, columnIndex } =
      irregularCells[revealCountRef.current % irregularCells.length];
    revealCountRef.current += 1;
    setRequestedPageIndex(pages.findIndex(page => page.includes(columnIndex)));
    listRef.current?.scrollToItem({ item: rowIndex, viewPosition: 0.5 });
  }

  function renderRow({ item: rowIndex }: { item: number }): ReactElement {
    return rowIndex === HEADER_ROW_INDEX ? (
      <ChartHeaderRow chart={chart} columnIndexes={columnIndexes} />
    ) : (
      <ChartRateRow
        chart={chart}
        columnIndexes={columnIndexes}
        rowIndex={rowIndex}
        irregularCells={irregularCells}
        onPressCell={onPressCell}
      />
    );
  }

  return (
    <View style={styles.grid}>
      {irregularCells.length > 0 && (
        <RowCard>
          <LinkRow
            icon="alert-outline"
            tone="warning"
            title={t('rateCharts.irregular.title', { count: irregularCells.length })}
            subtitle={t('rateCharts.irregular.subtitle')}
            onPress={revealNextIrregularCell}
            testID="irregular-rates"
          />
        </RowCard>
      )}
      <RowList
        ref={listRef}
        contentContainerStyle={styles.listContent}
        data={[HEADER_ROW_INDEX, ...chart.fatStepsTenths.keys()]}
        getItemType={rowIndex => (rowIndex === HEADER_ROW_INDEX ? 'header' : 'rates')}
        keyExtractor={String}
        ListFooterComponent={RowSeparator}
        ListHeaderComponent={<View style={styles.introduction}>{children}</View>}
        renderItem={renderRow}
        stickyHeaderIndices={STICKY_ITEM_INDEXES}
      />
      {pages.length > 1 && (
        <ColumnPager
          label={`${getColumnReadingLabel(t, chart)} ${formatStepRange(visibleStepsTenths)}`}
          pageIndex={pageIndex}
          pageCount={pages.length}
          onChange={setRequestedPageIndex}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: 4, paddingHorizontal: SCREEN_MARGIN },
  // The sticky header ignores the content's padding, so the margin is outside the list.
  listContent: { paddingHorizontal: 0 },
  introduction: { gap: GAP, paddingTop: 4, paddingBottom: GAP },
  pager: { flexDirection: 'row', alignItems: 'center', paddingBottom: 4 },
  pagerLabel: { flex: 1 },
});
