import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { useT } from '@/i18n';

import { SignOutSheet } from './SignOutSheet';
import { useDeleteAccount } from './useDeleteAccount';

/** For someone without a company, who has no Settings to leave from. */
export function AccountExits(): ReactNode {
  const t = useT();
  const { askAndDelete, isDeleting } = useDeleteAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <View style={styles.exits}>
      <Button
        label={t('settings.signOut')}
        variant="plain"
        compact
        onPress={() => setIsSigningOut(true)}
      />
      <Button
        label={t('settings.deleteAccount')}
        variant="plain"
        compact
        busy={isDeleting}
        onPress={askAndDelete}
      />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  exits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
