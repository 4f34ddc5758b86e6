import { formatPaise } from '@aaiye/rules/format';
import { type ReactNode } from 'react';
import { create } from 'zustand';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { type Collected, type Order, type PaymentCollector } from '@/services/payment-collector';

import { serverUrl } from '../server-url';

const useSheet = create<{ asked?: { order: Order; answer: (collected: Collected) => void } }>(
  () => ({}),
);

export const standInCollector: PaymentCollector = {
  collect: (order) => new Promise((answer) => useSheet.setState({ asked: { order, answer } })),
};

export function PaymentSheet(): ReactNode {
  const { asked } = useSheet();
  if (!asked) return null;
  const { order, answer } = asked;

  const close = (collected: Collected): void => {
    useSheet.setState({ asked: undefined });
    answer(collected);
  };
  const decide = async (outcome: 'paid' | 'failed'): Promise<void> => {
    const response = await fetch(`${serverUrl}/dev/gateway/${order.gatewayOrderId}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ outcome }),
    }).catch(() => undefined);
    close(response?.ok ? outcome : 'failed');
  };

  return (
    <Sheet isOpen title="Test gateway" onClose={() => close('abandoned')}>
      <Column align="center">
        <Text type="hero">{formatPaise(order.amount)}</Text>
        <Text color="inkSoft" centered>
          {order.description}
        </Text>
      </Column>
      <Notice
        icon="flask-outline"
        title="No real money moves"
        message="Choose how this payment ends."
      />
      <Column gap="sm">
        <Button label="Pay successfully" onPress={() => decide('paid')} />
        <Button look="danger" label="Fail the payment" onPress={() => decide('failed')} />
        <Button look="quiet" label="Leave without paying" onPress={() => close('abandoned')} />
      </Column>
    </Sheet>
  );
}
