import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { IconAction } from '../../components/buttons/IconAction';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { SheetHeader } from '../../components/layout/Headers';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/layout/Sheet';
import { ShiftToggle } from '../../components/ShiftToggle';
import { showErrorToast, showSuccessToast } from '../../components/toasts/showToast';
import { LedgerError } from '../../domain/errors';
import { parseName } from '../../domain/inputParsers';
import { SHIFTS } from '../../domain/milk';
import type { RouteSummary } from '../../domain/route';
import { createFieldSchema } from '../../domain/schemas';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import type { ScreenProps } from '../../navigation/screenParams';
import { requestConfirmation } from '../../stores/dialogStore';

const routeFormSchema = v.object({ name: createFieldSchema(parseName), shift: v.picklist(SHIFTS) });

function DeleteRouteAction({
  route,
  onDeleted,
}: {
  route: RouteSummary;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const deleteMutation = useLedgerMutation(services => services.routes.deleteRoute(route.id), {
    onSuccess: () => {
      showSuccessToast(t('routes.deleted'));
      onDeleted();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const count = route.customerCount;
    const isConfirmed = await requestConfirmation({
      title: t('routes.delete.title', { name: route.name }),
      message: count > 0 ? t('routes.delete.message', { count }) : undefined,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMutation.mutate();
    }
  }

  return (
    <IconAction
      icon="trash-can-outline"
      color="error"
      label={t('common.delete')}
      onPress={confirmDeletion}
      testID="delete-route"
    />
  );
}

/** Adds a route, or renames or deletes `editedRoute`. A route keeps the shift that it began with. */
export function RouteFormSheet({ route: { params } }: ScreenProps<'RouteForm'>): ReactNode {
  const { editedRoute } = params;
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useSchemaForm(routeFormSchema, {
    name: editedRoute?.name ?? '',
    shift: editedRoute?.shift ?? 'morning',
  });
  const { field: shiftField } = useController({ control, name: 'shift' });
  const closeSheet = useDiscardGuard(formState.isDirty);

  function showSaveFailure(error: unknown): void {
    if (error instanceof LedgerError && error.code === 'routeNameTaken') {
      setError('name', { message: 'ledger.errors.routeNameTaken' });
    } else {
      showErrorToast(error);
    }
  }

  const saveMutation = useLedgerMutation(
    async ({ routes }, values: v.InferOutput<typeof routeFormSchema>) => {
      if (editedRoute) {
        await routes.renameRoute(editedRoute.id, values.name);
      } else {
        await routes.addRoute(values);
      }
    },
    {
      onSuccess: () => {
        showSuccessToast(t('routes.saved'));
        closeSheet();
      },
      onError: showSaveFailure,
    },
  );
  const saveAction = {
    label: t('common.save'),
    onPress: handleSubmit(saveMutation.mutate),
    isDisabled: !formState.isValid,
    isLoading: saveMutation.isPending,
    testID: 'save',
  };

  return (
    <Sheet primaryAction={saveAction}>
      <SheetHeader
        title={t(editedRoute ? 'routes.edit' : 'routes.add')}
        subtitle={editedRoute && t(`ledger.shifts.${editedRoute.shift}`)}
      >
        {editedRoute && <DeleteRouteAction route={editedRoute} onDeleted={closeSheet} />}
      </SheetHeader>
      <ScrollContent>
        <TextField
          control={control}
          name="name"
          label={t('routes.name')}
          placeholder={t('routes.namePlaceholder')}
          autoCapitalize="words"
          autoFocus={!editedRoute}
        />
        {!editedRoute && (
          <ShiftToggle
            value={shiftField.value}
            onChange={shiftField.onChange}
            testID="route-shift"
          />
        )}
      </ScrollContent>
    </Sheet>
  );
}
