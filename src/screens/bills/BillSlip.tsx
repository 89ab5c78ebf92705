import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { BillStatusTag } from '../../components/BillRow';
import { Card } from '../../components/Card';
import { MoneyFigure } from '../../components/Figure';
import { UpiQrCode } from '../../components/UpiQrCode';
import { formatBillNumber } from '../../domain/bills/bill';
import { type BillStatement, findUpiRequest } from '../../domain/bills/billStatement';
import type { LanguageCode } from '../../domain/business';
import { getTranslator } from '../../i18n';
import { describeStatement } from '../../i18n/billText';
import { formatDateRange } from '../../i18n/formatters';
import { useColors } from '../../styles/theme';
import { AmountLine } from './AmountLine';

const QR_CODE_SIZE = 104;

/** Drawn in SVG, because iOS dashes a border only when all four sides have one. */
function DashedLine(): ReactNode {
  const { border } = useColors();
  return (
    <Svg width="100%" height={2}>
      <Line
        x1={0}
        y1={1}
        x2="100%"
        y2={1}
        stroke={border}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
    </Svg>
  );
}

type Props = { statement: BillStatement; language: LanguageCode };

/** The bill's summary, in the language that the customer will get. */
export function BillSlip({ statement, language }: Props): ReactNode {
  const t = getTranslator(language);
  const { business, period, bill } = statement;
  const { title, lines, total, remainingAdvance } = describeStatement(t, statement);
  const upiRequest = findUpiRequest(statement);
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="subheading" align="center">
          {business.name ?? title}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          {formatDateRange(t, period)}
        </AppText>
        {bill && (
          <View style={styles.status}>
            <AppText variant="captionStrong">{formatBillNumber(bill)}</AppText>
            <BillStatusTag status={bill.status} />
          </View>
        )}
      </View>
      <DashedLine />
      <View style={styles.totalRow}>
        <View style={styles.total}>
          <AppText variant="caption" color="muted">
            {total.label}
          </AppText>
          <MoneyFigure
            paise={total.paise}
            isExact
            size="hero"
            color="primary"
            testID="bill-total"
          />
          {upiRequest && (
            <AppText variant="caption" color="muted">
              {upiRequest.upiId}
            </AppText>
          )}
        </View>
        {upiRequest && <UpiQrCode {...upiRequest} size={QR_CODE_SIZE} />}
      </View>
      <DashedLine />
      {lines.map((line, lineIndex) => (
        <AmountLine key={lineIndex} {...line} />
      ))}
      {remainingAdvance && (
        <>
          <DashedLine />
          <AmountLine {...remainingAdvance} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: 4,
  },
  totalRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  total: { flexGrow: 1, maxWidth: '100%' },
});
