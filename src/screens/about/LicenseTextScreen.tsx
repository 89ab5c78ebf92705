import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import type { ScreenProps } from '../../navigation/screenParams';

export function LicenseTextScreen({ route }: ScreenProps<'LicenseText'>): ReactNode {
  const { name, licenseId, text } = route.params;
  return (
    <Screen>
      <StackHeader title={name} subtitle={licenseId} />
      <ScrollContent>
        <Card>
          {text.split('\n\n').map((paragraph, paragraphIndex) => (
            <AppText key={paragraphIndex} selectable variant="caption">
              {paragraph}
            </AppText>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
