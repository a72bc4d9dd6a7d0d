import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';

/** Spaces the content above a `ListScreen`'s rows as `Screen` spaces its children. */
export function ListHeader({ children }: { children: ReactNode }): ReactNode {
  return <Column style={{ paddingBottom: 12 }}>{children}</Column>;
}
