import type { Customer } from '@triada/domain/business/customers';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../fallback-screens';
import { useCustomerDirectory, type CustomerDirectory } from '../queries';

interface CustomerGateProps {
  title: string;
  children: (customer: Customer, directory: CustomerDirectory) => ReactNode;
}

/** Resolves the route's `customerId` parameter. */
export function CustomerGate({ title, children }: CustomerGateProps): ReactNode {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const directory = useCustomerDirectory();
  if (!directory) return null;

  const customer = directory.customersByCardId.get(customerId);
  return customer ? children(customer, directory) : <MissingRecordScreen title={title} />;
}
