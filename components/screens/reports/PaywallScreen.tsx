import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ValueRow } from '@/components/ValueRow';
import { goBack } from '@/src/actions/leave';
import { useShop } from '@/src/hooks/useBilling';
import { usePremium } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { FREE_TIER } from '@/src/rules/limits';

const BENEFITS = [
  ['infinity', 'paywall.unlimited'],
  ['file-document-outline', 'paywall.pdf'],
  ['chart-bar', 'paywall.charts'],
  ['star-outline', 'paywall.future'],
] as const;

export function Paywall({ standalone }: { standalone: boolean }): ReactElement {
  const t = useTranslate();
  const premium = usePremium();
  const { reached } = useLocalSearchParams<{ reached?: string }>();
  const { price, failed, nothingToRestore, order } = useShop();
  const footer = premium ? (
    <Button label={t('common.continue')} onPress={goBack} />
  ) : (
    <Button label={t('paywall.purchase')} onPress={() => order('purchase')} />
  );
  return (
    <Screen
      standalone={standalone}
      title={t('paywall.title')}
      context={premium ? undefined : t('paywall.freeTier', FREE_TIER)}
      onBack={goBack}
      footer={footer}
    >
      {failed && <Notice problem text={t('paywall.storeError')} />}
      {premium && <Notice text={t('paywall.active')} />}
      {!premium && nothingToRestore && <Notice text={t('paywall.nothingToRestore')} />}
      {!premium && (reached === 'categories' || reached === 'entries') && (
        <Notice text={t(`paywall.reached.${reached}`, FREE_TIER)} />
      )}
      <Group>
        {BENEFITS.map(([icon, key]) => (
          <ListRow key={key} ruled={false} icon={icon} title={t(key)} />
        ))}
        <ValueRow label={t('paywall.price')} value={price ?? '–'} />
      </Group>
      <AppText tone="secondary">{t('paywall.noCharge')}</AppText>
      {!premium && <Button look="outline" label={t('paywall.restore')} onPress={() => order('restore')} />}
    </Screen>
  );
}

export function PaywallScreen(): ReactElement {
  return <Paywall standalone />;
}
