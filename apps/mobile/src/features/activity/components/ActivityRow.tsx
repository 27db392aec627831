import type { ActivityEntry } from '@toeboard/contracts';
import { formatInstant } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useOrganization } from '../../../shared/session';
import { makeStyles } from '../../../shared/theme';
import { Avatar, Divider, Icon, Stack, Tappable, Text } from '../../../shared/ui';
import { useOpenHolder } from '../../report/hooks/useOpenHolder';
import { ACTIVITY_CATEGORIES } from '../services/activity-categories';

interface ActivityRowProps {
  entry: ActivityEntry;
  portalName: string | undefined;
}

export function ActivityRow({ entry, portalName }: ActivityRowProps): ReactNode {
  const { actorName, text, detail, category, at, target } = entry;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openHolder = useOpenHolder();
  const time = formatInstant(useOrganization().timeZone, at, 'HH:mm');

  function openTarget({ type, id, ...focus }: NonNullable<ActivityEntry['target']>): void {
    if (type === 'task') navigation.navigate('TaskDetail', { taskId: id });
    else if (type === 'document') navigation.navigate('DocumentViewer', { documentId: id });
    else openHolder({ subcontractorId: id, ...focus });
  }

  const content = (
    <Stack row style={styles.content}>
      <View style={styles.icon}>
        <Avatar icon={ACTIVITY_CATEGORIES[category].icon} size={36} />
      </View>
      <View style={styles.lines}>
        <Text variant="detail">
          <Text variant="action">{actorName}</Text> {text}
        </Text>
        {detail !== null && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {portalName ? `${time} · ${portalName}` : time}
        </Text>
      </View>
      {target && <Icon name="chevron-right" size={18} color="muted" />}
    </Stack>
  );

  return (
    <View>
      <Divider />
      {target ? <Tappable onPress={() => openTarget(target)}>{content}</Tappable> : content}
    </View>
  );
}

const useStyles = makeStyles(({ size }) => ({
  content: { padding: size.cardPadding },
  icon: { alignSelf: 'flex-start' },
  lines: { flex: 1, gap: 2 },
}));
