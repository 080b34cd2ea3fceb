import { type PriceList } from '@baton/domain';
import { openURL } from 'expo-linking';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useT } from '@/i18n';

import { type Billing } from './useBilling';

export function StoreFooter({
  billing,
  priceList,
}: {
  billing: Billing;
  priceList: PriceList;
}): ReactNode {
  const t = useT();
  const link = (label: string, url: string | null): ReactNode =>
    url && (
      <Button role="link" label={label} variant="plain" compact onPress={() => openURL(url)} />
    );
  return (
    <View>
      {!billing.takesPayment && (
        <Text variant="detail" color="textMuted" centered>
          {t('subscription.localStore')}
        </Text>
      )}
      <Button
        label={t('subscription.restore')}
        variant="plain"
        disabled={!billing.canAct}
        onPress={billing.restore}
      />
      <View style={styles.links}>
        {link(t('subscription.terms'), priceList.termsUrl)}
        {link(t('subscription.privacy'), priceList.privacyUrl)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', justifyContent: 'center' } });
