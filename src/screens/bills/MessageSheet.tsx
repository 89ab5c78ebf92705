import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SheetHeader } from '../../components/layout/Headers';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/layout/Sheet';
import { SendMessageButtons } from '../../components/SendMessageButtons';
import type { LanguageCode } from '../../domain/business';
import type { Customer } from '../../domain/customer';
import { formatPhoneNumber } from '../../domain/numberFormat';
import { getTranslator } from '../../i18n';
import { joinDetails } from '../../i18n/formatters';
import { CARD_RADIUS } from '../../styles/metrics';
import { LanguageChip } from './LanguageChip';

type Props = {
  title: string;
  customer: Customer;
  initialLanguage: LanguageCode;
  buildText: (t: TFunction) => string;
  onSent?: () => void;
};

/** Shows a prepared message in a language of the owner's choice, and closes once it is sent. */
export function MessageSheet({
  title,
  customer: { name, phone },
  initialLanguage,
  buildText,
  onSent,
}: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const [language, setLanguage] = useState(initialLanguage);
  const text = buildText(getTranslator(language));

  function handleSent(): void {
    onSent?.();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Sheet footer={<SendMessageButtons phone={phone} text={text} onSent={handleSent} />}>
      <SheetHeader title={title} subtitle={joinDetails(name, phone && formatPhoneNumber(phone))}>
        <LanguageChip value={language} onChange={setLanguage} />
      </SheetHeader>
      <ScrollContent>
        <View style={styles.message}>
          <AppText selectable testID="message-text">
            {text}
          </AppText>
        </View>
      </ScrollContent>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  message: {
    padding: 14,
    borderRadius: CARD_RADIUS,
    borderBottomRightRadius: 4,
    backgroundColor: colors.moneyInSoft,
  },
}));
