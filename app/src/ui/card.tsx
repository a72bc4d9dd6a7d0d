import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_RADIUS, createStyles, useColors, type Tone } from './theme';
import { Touchable } from './touchable';
import type { Action } from './use-action';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  onPress?: Action;
  accessibilityLabel?: string;
}

export function Card({ children, tone, onPress, accessibilityLabel }: CardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tint = tone && colors[`${tone}Tint`];
  const style = [styles.card, tint !== undefined && { backgroundColor: tint, borderColor: tint }];

  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={style}>
      {children}
    </Touchable>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows with dividers between them. A list that can grow belongs in a `ListScreen`. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View style={[styles.card, styles.list]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive segments look like a `ListCard`. */
export function CardSegment({ children, isFirst, isLast }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: 8,
    padding: 16,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: 4 },
  openTop: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: {
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  divider: { height: 1, backgroundColor: colors.line },
}));
