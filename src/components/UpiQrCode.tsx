import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { drawQrCode, QR_CODE_COLORS } from '../domain/bills/qrCode';
import { buildUpiUri, type UpiRequest } from '../domain/bills/upi';

export function UpiQrCode({ size, ...request }: UpiRequest & { size: number }): ReactNode {
  const { t } = useTranslation();
  const uri = buildUpiUri(request);
  const { viewBox, path } = useMemo(() => drawQrCode(uri), [uri]);
  return (
    <View
      accessible
      role="img"
      aria-label={t('bills.upi.qrCode', { upiId: request.upiId })}
      style={[styles.frame, { width: size, height: size }]}
      testID="upi-qr-code"
    >
      <Svg width={size} height={size} viewBox={viewBox}>
        <Path d={path} fill={QR_CODE_COLORS.foreground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 6, overflow: 'hidden', backgroundColor: QR_CODE_COLORS.background },
});
