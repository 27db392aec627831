import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useHasLargeText, useIsSmallPhone, type ColorName } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Tappable, type TappableProps } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { Card } from './Card';

interface RowProps extends Omit<TappableProps, 'style'> {
  title: string;
  subtitle?: ReactNode;
  color?: ColorName;
  icon?: IconName;
  /** Part of the row, such as an avatar or a badge. */
  leading?: ReactNode;
  /** Moves below the text on a small phone, and with large text. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the pressable part. */
  startControl?: ReactNode;
  endControl?: ReactNode;
  /** A check mark, a switch or a short value. Unlike `trailing`, it always stays at the end of the row. */
  indicator?: ReactNode;
  chevron?: boolean;
  /** Truncates `title` and `subtitle`, for text with no word breaks such as e-mail addresses. */
  singleLine?: boolean;
}

function renderCaption(content: ReactNode, numberOfLines?: number): ReactNode {
  if (typeof content !== 'string') return content;
  return content ? (
    <Text variant="caption" color="muted" numberOfLines={numberOfLines}>
      {content}
    </Text>
  ) : null;
}

/** The line above a row. A group clips the first one, so rows need not know their index. */
export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export function Row({
  title,
  subtitle,
  color,
  icon,
  leading,
  trailing,
  startControl,
  endControl,
  indicator,
  chevron,
  singleLine,
  children,
  ...press
}: RowProps): ReactNode {
  const styles = useStyles();
  const isSmallPhone = useIsSmallPhone();
  const isStacked = useHasLargeText() || isSmallPhone;
  const Body = press.onPress || press.onLongPress ? Tappable : View;

  return (
    <View>
      <Divider />
      <View style={styles.line}>
        {startControl ? <View style={styles.startControl}>{startControl}</View> : null}
        <Body
          {...press}
          style={[
            styles.body,
            Boolean(startControl) && styles.afterControl,
            Boolean(endControl) && styles.beforeControl,
          ]}
        >
          {icon && <Icon name={icon} color={color ?? 'muted'} />}
          {leading}
          <View style={styles.text}>
            <Text variant="strong" color={color} numberOfLines={singleLine ? 1 : 3}>
              {title}
            </Text>
            {renderCaption(subtitle, singleLine ? 1 : undefined)}
            {children}
            {trailing && isStacked ? (
              <View style={styles.stacked}>{renderCaption(trailing)}</View>
            ) : null}
          </View>
          {trailing && !isStacked ? (
            <View style={styles.trailing}>{renderCaption(trailing)}</View>
          ) : null}
          {indicator}
          {chevron && <Icon name="chevron-right" size={18} color="muted" />}
        </Body>
        {endControl ? <View style={styles.endControl}>{endControl}</View> : null}
      </View>
    </View>
  );
}

interface FactRowProps {
  label: string;
  value: ReactNode;
  mono?: boolean;
}

/** A label and its value, on a detail screen. */
export function FactRow({ label, value, mono }: FactRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Divider />
      <View style={styles.fact}>
        <Text variant="detail" color="muted" style={styles.factPart}>
          {label}
        </Text>
        {typeof value === 'string' || typeof value === 'number' ? (
          <Text selectable variant={mono ? 'mono' : 'label'} style={styles.factPart}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      <View style={useStyles().hideFirstDivider}>{children}</View>
    </Card>
  );
}

interface GroupSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a group's card, for virtual lists, where rows have no common parent. */
export function GroupSlice({ isFirst, isLast, children }: GroupSliceProps): ReactNode {
  const styles = useStyles();
  return (
    <Card flush style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>
      <View style={isFirst && styles.hideFirstDivider}>{children}</View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  divider: { height: 1, marginHorizontal: size.cardPadding, backgroundColor: colors.hairline },
  hideFirstDivider: { marginTop: -1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: size.cardPadding,
    paddingVertical: space.md,
    // Rounds the focus ring, whose corners the card would otherwise clip.
    borderRadius: radius.md,
  },
  stacked: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
    paddingTop: space.xs,
  },
  text: { flex: 1, gap: 1 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: 2 },
  startControl: { paddingLeft: space.xs },
  endControl: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: space.xs },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
    padding: size.cardPadding,
  },
  factPart: { flexShrink: 1, maxWidth: '100%' },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
