import { useRuntime } from '@/runtime/RuntimeProvider';
import { type ReactNode, useEffect, useState } from 'react';
import { Button, StyleSheet, Text, View } from 'react-native';

import { BILLING_BEHAVIORS, type BillingBehavior, type FakeBilling } from './FakeBilling';

export function BillingControls({ billing }: { billing: FakeBilling }): ReactNode {
  const { subscription } = useRuntime();
  const [selected, setSelected] = useState<BillingBehavior | null>(null);

  useEffect(() => {
    void billing.getBehavior().then(setSelected);
  }, [billing]);

  async function selectBehavior(behavior: BillingBehavior): Promise<void> {
    await billing.setBehavior(behavior);
    setSelected(behavior);
  }

  async function expireSubscription(): Promise<void> {
    await billing.expireSubscription();
    await subscription.refreshEntitlement();
  }

  return (
    <>
      <Text style={styles.label}>Fake Billing: {selected}</Text>
      <View style={styles.behaviors}>
        {BILLING_BEHAVIORS.map((behavior) => (
          <Button
            key={behavior}
            title={behavior}
            color={behavior === selected ? 'green' : 'dimgray'}
            onPress={() => selectBehavior(behavior)}
          />
        ))}
      </View>
      <Button title="Expire the purchased subscription" onPress={expireSubscription} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 8, fontWeight: '600', color: 'black' },
  behaviors: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
