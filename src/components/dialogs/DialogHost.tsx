import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { type DialogChoice, dismissDialog, useDialogStore } from '../../stores/dialogStore';
import { AppText } from '../AppText';
import { AppButton } from '../buttons/AppButton';
import { AppDialog } from './AppDialog';

function getChoiceVariant(
  choice: DialogChoice<string>,
  choiceIndex: number,
): 'destructive' | 'primary' | 'secondary' {
  if (choice.isDestructive) {
    return 'destructive';
  }
  return choiceIndex === 0 ? 'primary' : 'secondary';
}

/**
 * Shows the question of `requestChoice`. Every screen has a host and only the focused one draws,
 * because iOS can present a modal only from the topmost view controller.
 */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const request = useDialogStore(state => state.request);
  const navigation = useContext(NavigationContext);
  if (!request || navigation?.isFocused() === false) {
    return null;
  }
  return (
    <AppDialog title={request.title} onClose={dismissDialog}>
      {request.message ? <AppText color="muted">{request.message}</AppText> : null}
      {request.choices.map((choice, choiceIndex) => (
        <AppButton
          key={choice.value}
          label={choice.label}
          onPress={() => request.submitAnswer(choice.value)}
          testID={`dialog-${choice.value}`}
          variant={getChoiceVariant(choice, choiceIndex)}
        />
      ))}
      <AppButton
        label={request.cancelLabel ?? t('common.cancel')}
        onPress={dismissDialog}
        testID="dialog-cancel"
        variant="text"
      />
    </AppDialog>
  );
}
