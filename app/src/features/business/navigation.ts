import { router } from 'expo-router';

/** With a `productId`, the form repeats the customer's last purchase of that product. */
export function openNewSale(params: { customerId?: string; productId?: string } = {}): void {
  router.navigate({ pathname: '/business/sales/new', params });
}

export function openCustomer(customerId: string): void {
  router.navigate(`/business/customers/${customerId}`);
}

export function openNewPayment(customerId: string): void {
  router.navigate(`/business/customers/${customerId}/payment`);
}
