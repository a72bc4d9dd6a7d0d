import type { StoreName } from '@triada/domain/subscriptions/subscription';

export const STORE_LABELS: Record<StoreName, string> = { apple: 'App Store', google: 'Google Play' };
