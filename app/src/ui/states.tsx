import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { Button } from './button';
import { IconTile, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useColors, type Tone } from './theme';
import type { Action } from './use-action';

interface EmptyStateProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: Action };
}

/** Fills an area that has nothing to show, or failed to load, and says what to do next. */
export function EmptyState({ icon, tone = 'neutral', title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap={16} style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap={4} style={styles.texts}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

export function LoadingState({ message }: { message?: string }): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Column style={styles.state}>
      <ActivityIndicator
        size="large"
        color={useColors().muted}
        accessible
        accessibilityLabel={message ?? t('loading')}
      />
      {message !== undefined && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  texts: { width: '100%', maxWidth: 300 },
});
