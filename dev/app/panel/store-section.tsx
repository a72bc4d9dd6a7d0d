import type { PurchaseResult } from '@triada/app/ports/purchases';
import { STORE_EVENTS, type StoreEvent } from '@triada/dev/store/catalog';
import { useState, type ReactNode } from 'react';
import {
  browserPurchases,
  completeOrder,
  sendStoreEvent,
  switchStore,
  usePretendStore,
} from '../stand-ins/purchases';

const PAYMENT_RESULTS: PurchaseResult['status'][] = ['purchased', 'pending', 'dismissed', 'failed'];

const EVENT_LABELS: Record<StoreEvent, string> = {
  renew: 'Renew',
  cancel: 'Cancel renewal',
  failPayment: 'Fail a payment',
  endPeriod: 'End the period',
  expire: 'Expire',
  refund: 'Refund',
};

export function StoreSection(): ReactNode {
  const { paymentResult, pendingOrder } = usePretendStore();
  const [message, setMessage] = useState('');

  function reportResult(label: string, request: Promise<unknown>): void {
    request.then(
      () => setMessage(`${label}: sent`),
      () => setMessage(`${label}: failed. It needs a signed-in user with a purchase.`),
    );
  }

  return (
    <section>
      <h3>Pretend store</h3>
      <p>
        <label>
          Acts as{' '}
          <select value={browserPurchases.storeName} onChange={(event) => switchStore(event.target.value)}>
            <option value="google">Google Play</option>
            <option value="apple">App Store</option>
          </select>
        </label>
      </p>
      <p>
        <label>
          Payment result{' '}
          <select
            value={paymentResult}
            onChange={(event) =>
              usePretendStore.setState({ paymentResult: PAYMENT_RESULTS[event.target.selectedIndex] })
            }
          >
            {PAYMENT_RESULTS.map((result) => (
              <option key={result}>{result}</option>
            ))}
          </select>
        </label>
      </p>
      <p style={{ display: 'flex', flexWrap: 'wrap', gap: 4 }}>
        {pendingOrder && (
          <button onClick={() => reportResult('Payment', completeOrder(pendingOrder))}>
            Complete the payment
          </button>
        )}
        {STORE_EVENTS.map((event) => (
          <button key={event} onClick={() => reportResult(EVENT_LABELS[event], sendStoreEvent(event))}>
            {EVENT_LABELS[event]}
          </button>
        ))}
      </p>
      <p>{message}</p>
    </section>
  );
}
