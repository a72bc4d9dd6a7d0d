import type { ReactNode } from 'react';
import { ActivityIndicator, Switch } from 'react-native';
import { Row } from './layout';
import { ListRow } from './list-row';
import { useColors } from './theme';
import { useAction, type Action } from './use-action';

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  isOn: boolean;
  onToggle: Action;
}

/** A setting that takes effect at once. It shows progress while `onToggle` is pending. */
export function SwitchRow({ label, description, leading, isOn, onToggle }: SwitchRowProps): ReactNode {
  const { runAction, isPending } = useAction(onToggle);
  const colors = useColors();
  const control = (
    <Row gap={8}>
      {isPending && <ActivityIndicator aria-hidden color={colors.muted} />}
      <Switch
        // React Native doesn't map `aria-label` on a Switch.
        accessibilityLabel={label}
        hitSlop={12}
        trackColor={{ false: colors.muted, true: colors.money }}
        value={isOn}
        onValueChange={runAction}
      />
    </Row>
  );
  return <ListRow title={label} subtitle={description} leading={leading} trailing={control} />;
}
