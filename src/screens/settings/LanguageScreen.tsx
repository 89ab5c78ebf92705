import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import type { LanguageCode } from '../../domain/business';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { LanguageGrid } from './LanguageGrid';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const saveMutation = useLedgerMutation((services, language: LanguageCode) =>
    services.business.saveSettings({ language }),
  );
  return (
    <Screen>
      <StackHeader title={t('settings.language')} />
      <ScrollContent>
        <LanguageGrid onSelect={saveMutation.mutate} />
      </ScrollContent>
    </Screen>
  );
}
