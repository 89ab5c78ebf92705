import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconBadge } from '../../components/Badges';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useColors } from '../../styles/theme';

type Props = { icon: IconName; title: string; subtitle: string; isLoading: boolean };

/** The inactive row of a setting whose value the server has not returned. */
export function PendingRow({ icon, isLoading, ...text }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ListRow
      {...text}
      titleColor="muted"
      leading={<IconBadge icon={icon} tone="neutral" />}
      trailing={
        isLoading && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primary}
            testID="loading"
          />
        )
      }
    />
  );
}
