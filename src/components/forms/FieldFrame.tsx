import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { describeInputError } from '../../i18n/errorMessages';
import { AppText } from '../AppText';

export type FieldFrameOptions = {
  hint?: string;
  isOptional?: boolean;
  style?: StyleProp<ViewStyle>;
};

type Props = PropsWithChildren<
  FieldFrameOptions & {
    label: string;
    /** An InputErrorCode or a translation key. It replaces the hint. */
    issueMessage?: string;
    /** Translated text, for a failure that the schema cannot know of. */
    errorText?: string;
  }
>;

/** The label above a field, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  issueMessage,
  errorText,
  style,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const error = issueMessage ? describeInputError(t, issueMessage) : errorText;
  const caption = error ?? hint;
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="captionStrong" color="muted">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </AppText>
      {children}
      {caption ? (
        <AppText aria-live="polite" variant="caption" color={error ? 'error' : 'muted'}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
