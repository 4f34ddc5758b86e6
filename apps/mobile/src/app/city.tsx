import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CityPicker } from '@/components/city/city-picker';
import { Body, Header, Screen } from '@/components/ui/screen';
import { leaveScreen } from '@/lib/navigation';

export default function CityRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('city.title')} />
      <Body>
        <CityPicker onChosen={leaveScreen} />
      </Body>
    </Screen>
  );
}
