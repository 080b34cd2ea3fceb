import { type PriceList } from '@baton/domain';
import { type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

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
  // In a browser this opens a new tab, where expo-linking would replace the app.
  const link = (label: string, url: string | null): ReactNode =>
    url && (
      <Button
        role="link"
        label={label}
        variant="plain"
        compact
        onPress={() => Linking.openURL(url)}
      />
    );
  return (
    <View>
      <Button
        label={t('subscription.restore')}
        variant="plain"
        disabled={!billing.canAct}
        onPress={billing.restore}
      />
      {!billing.takesPayment && (
        <Text variant="detail" color="textMuted" centered>
          {t('subscription.localStore')}
        </Text>
      )}
      <View style={styles.links}>
        {link(t('subscription.terms'), priceList.termsUrl)}
        {link(t('subscription.privacy'), priceList.privacyUrl)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', justifyContent: 'center' } });
