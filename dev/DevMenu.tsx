import { useSessionActions } from '@/hooks/useSession';
import { classifyError } from '@/services/errors';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button, Linking, Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import { STUB_URL } from './addresses';
import { BillingControls } from './BillingControls';
import type { FakeBilling } from './FakeBilling';
import { signInAsTestLogin, TEST_LOGINS } from './testLogins';

/** Sits outside the app's theme and router, so it uses plain React Native parts. */
export function DevMenu({ billing }: { billing: FakeBilling }): ReactNode {
  const session = useSessionActions();
  const [isOpen, setIsOpen] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function signIn(email: string): Promise<void> {
    setFailure(null);
    try {
      await signInAsTestLogin(session, email);
      setIsOpen(false);
      router.dismissTo('/');
    } catch (error) {
      setFailure(`Sign-in as ${email} failed: ${classifyError(error)}`);
    }
  }

  return (
    <>
      <Pressable
        testID="dev-menu"
        accessibilityRole="button"
        accessibilityLabel="Development menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
      <Modal transparent visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <View style={styles.backdrop}>
          <View style={styles.panel}>
            <Text style={styles.title}>Development menu</Text>
            {TEST_LOGINS.map((email) => (
              <Button key={email} title={`Sign in as ${email}`} onPress={() => signIn(email)} />
            ))}
            <Button title="Open sample barcodes" onPress={() => Linking.openURL(STUB_URL)} />
            <BillingControls billing={billing} />
            {failure !== null && <Text style={styles.failure}>{failure}</Text>}
            <Button title="Close" color="dimgray" onPress={() => setIsOpen(false)} />
          </View>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 8,
    height: 44,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: 'rgba(128, 128, 128, 0.5)',
  },
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  panel: { gap: 10, padding: 20, borderRadius: 16, backgroundColor: 'white' },
  title: { fontSize: 17, fontWeight: '700', color: 'black' },
  failure: { color: 'firebrick' },
});
