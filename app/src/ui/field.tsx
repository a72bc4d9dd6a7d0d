import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Row gap={4} align="flex-start" role="alert">
      <Icon icon={CircleAlert} color="danger" size={18} />
      <Column fill>
        <Text variant="caption" color="danger">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

/** Lays out a control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap={8} style={{ marginBottom: 4 }}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}
