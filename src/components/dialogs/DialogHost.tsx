import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { type DialogChoice, type DialogRequest, useDialogStore } from '../../stores/dialogStore';
import { AppText } from '../AppText';
import { AppButton } from '../buttons/AppButton';
import { AppDialog } from './AppDialog';

type PendingAnswer = { request: DialogRequest; value: string | null };

function getChoiceVariant(
  choice: DialogChoice<string>,
  choiceIndex: number,
): 'destructive' | 'primary' | 'secondary' {
  if (choice.isDestructive) {
    return 'destructive';
  }
  return choiceIndex === 0 ? 'primary' : 'secondary';
}

function QuestionDialog({ request }: { request: DialogRequest }): ReactNode {
  const { t } = useTranslation();
  const [pendingAnswer, setPendingAnswer] = useState<PendingAnswer | null>(null);
  const isAnswered = pendingAnswer?.request === request;

  function selectAnswer(value: string | null): void {
    // iOS can freeze if the caller navigates or presents a sheet while the dialog is closing.
    if (Platform.OS === 'ios') {
      setPendingAnswer({ request, value });
    } else {
      request.submitAnswer(value);
    }
  }

  function submitPendingAnswer(): void {
    if (isAnswered) {
      request.submitAnswer(pendingAnswer.value);
    }
  }

  return (
    <AppDialog
      title={request.title}
      isVisible={!isAnswered}
      onClose={() => selectAnswer(null)}
      onDismiss={submitPendingAnswer}
    >
      {request.message ? <AppText color="muted">{request.message}</AppText> : null}
      {request.choices.map((choice, choiceIndex) => (
        <AppButton
          key={choice.value}
          label={choice.label}
          onPress={() => selectAnswer(choice.value)}
          testID={`dialog-${choice.value}`}
          variant={getChoiceVariant(choice, choiceIndex)}
        />
      ))}
      <AppButton
        label={request.cancelLabel ?? t('common.cancel')}
        onPress={() => selectAnswer(null)}
        testID="dialog-cancel"
        variant="text"
      />
    </AppDialog>
  );
}

/**
 * Shows the question of `requestChoice`. Every screen has a host and only the focused one draws,
 * because iOS can present a modal only from the topmost view controller.
 */
export function DialogHost(): ReactNode {
  const request = useDialogStore(state => state.request);
  const navigation = useContext(NavigationContext);
  return request && navigation?.isFocused() !== false ? <QuestionDialog request={request} /> : null;
}
