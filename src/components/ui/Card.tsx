import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={styles.listCard}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One item of a virtualized list. Consecutive segments look like one card. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  ...viewProps
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment, style]}
      {...viewProps}
    />
  );
}

interface ListCardSegmentProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a `ListCard`. */
export function ListCardSegment({ index, rowCount, children }: ListCardSegmentProps): ReactElement {
  return (
    <CardSegment isFirst={index === 0} isLast={index === rowCount - 1}>
      {index > 0 && <Divider />}
      {children}
    </CardSegment>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook(({ colors, effects }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: effects.cardShadow,
  },
  listCard: { gap: 0, paddingVertical: 0 },
  segment: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  firstSegment: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { height: 1, backgroundColor: colors.border },
}));
