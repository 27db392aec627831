import type { CalendarDate, Requirement } from '@toeboard/contracts';
import { findCoverGaps, formatCoverGap, formatDate } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../shared/session';
import { makeStyles } from '../../../shared/theme';
import { Card, Section, Stack, Text } from '../../../shared/ui';
import { getSegmentPosition, getTimelineRange, type TimelineRange } from '../services/timeline';

const TRACK_HEIGHT = 10;
const MARKER_OVERHANG = 3;

interface SegmentProps {
  kind: 'cover' | 'gap';
  range: TimelineRange;
  from: CalendarDate;
  until: CalendarDate | null;
}

function Segment({ kind, range, from, until }: SegmentProps): ReactNode {
  const styles = useStyles();
  const position = getSegmentPosition(range, from, until);
  return position && <View style={[styles.segment, styles[kind], position]} />;
}

function formatUnbrokenCover({ cover }: Requirement, today: CalendarDate): string {
  const startsOn = cover[0]?.[0];
  if (!startsOn) return 'No approved record';
  return `${startsOn > today ? 'Starts on' : 'No gaps since'} ${formatDate(startsOn)}`;
}

function CoverTrack({
  requirement,
  range,
}: {
  requirement: Requirement;
  range: TimelineRange;
}): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const gaps = findCoverGaps(requirement.cover, today);
  return (
    <Stack gap="xs">
      <Text variant="label">{requirement.name}</Text>
      <View aria-hidden style={styles.trackFrame}>
        <View style={styles.track}>
          {requirement.cover.map(([from, until]) => (
            <Segment key={from} kind="cover" range={range} from={from} until={until} />
          ))}
          {gaps.map(({ from, until }) => (
            <Segment key={from} kind="gap" range={range} from={from} until={until ?? today} />
          ))}
        </View>
        <View style={styles.todayMarker} />
      </View>
      {gaps.map((gap) => (
        <Text key={gap.from} variant="caption" color="danger">
          {formatCoverGap(gap)}
        </Text>
      ))}
      {gaps.length === 0 && (
        <Text variant="caption" color="muted">
          {formatUnbrokenCover(requirement, today)}
        </Text>
      )}
    </Stack>
  );
}

/** A company's or a worker's cover over time, with one track for each requirement. */
export function CoverTimeline({
  requirements,
}: {
  requirements: readonly Requirement[];
}): ReactNode {
  const styles = useStyles();
  const today = useToday();
  if (requirements.every(({ cover }) => cover.length === 0)) return null;
  const gaps = requirements.flatMap(({ cover }) => findCoverGaps(cover, today));
  const range = getTimelineRange(gaps, today);

  return (
    <Section title="Cover timeline">
      <Card>
        <Stack aria-hidden row gap="xs">
          <Text variant="mono" color="muted" style={styles.axisEnd}>
            {formatDate(range.from, 'MMM yyyy')}
          </Text>
          <Text variant="small">Today</Text>
          <Text variant="mono" color="muted" align="right" style={styles.axisEnd}>
            {formatDate(range.until, 'MMM yyyy')}
          </Text>
        </Stack>
        {requirements.map((requirement) => (
          <CoverTrack key={requirement.typeId} requirement={requirement} range={range} />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  axisEnd: { flex: 1 },
  trackFrame: { paddingVertical: MARKER_OVERHANG },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  segment: { position: 'absolute', height: TRACK_HEIGHT },
  cover: { backgroundColor: colors.successFill },
  // A gap of one day would otherwise be narrower than a pixel.
  gap: { minWidth: 3, backgroundColor: colors.dangerFill },
  todayMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
}));
