import { formatInstant, joinDetails } from '@toeboard/shared';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useOrganization } from '../../../shared/session';
import { makeStyles } from '../../../shared/theme';
import { Badge, Row, Stack, Text, type BadgeProps } from '../../../shared/ui';
import { useDownloads } from '../hooks/useDownloads';
import type { DocumentWithFile } from '../services/document-reads';
import { isReplaced, type Download } from '../services/download-store';
import { DocumentThumbnail } from './DocumentThumbnail';

const NON_BREAKING_DATE_PATTERN = 'dd\u00a0MMM\u00a0yyyy';

export const REPLACED_BADGE: BadgeProps = {
  tone: 'warning',
  icon: 'refresh-cw',
  label: 'Replaced',
};

function listBadges(document: DocumentWithFile, download: Download | undefined): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (document.readState === 'requested') {
    badges.push({ tone: 'accent', icon: 'book-open', label: 'To read' });
  }
  if (download && isReplaced({ ...download, document })) badges.push(REPLACED_BADGE);
  else if (download) badges.push({ tone: 'success', icon: 'check-circle', label: 'Downloaded' });
  if (document.audience === 'internal') badges.push({ icon: 'lock', label: 'Staff only' });
  return badges;
}

interface DocumentRowProps {
  document: DocumentWithFile;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

/** A document in a list. A tap opens the viewer. */
export const DocumentRow = memo(function DocumentRow({
  document,
  children,
}: DocumentRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { timeZone } = useOrganization();
  const { id, title, folder, companyName, latestVersion, contentMatch } = document;
  const [download] = useDownloads(id);
  const badges = listBadges(document, download);
  const uploadDate = formatInstant(timeZone, latestVersion.uploadedAt, NON_BREAKING_DATE_PATTERN);

  return (
    <Row
      title={title}
      subtitle={joinDetails([companyName ?? folder, uploadDate])}
      leading={<DocumentThumbnail version={latestVersion} />}
      indicator={
        <Text variant="mono" color="muted">
          v{latestVersion.version}
        </Text>
      }
      onPress={() => navigation.navigate('DocumentViewer', { documentId: id })}
    >
      {children}
      {contentMatch && (
        <Text variant="caption" numberOfLines={2} style={styles.extra}>
          <Text variant="caption" color="accent">
            Page {contentMatch.pageNumber}{' '}
          </Text>
          {contentMatch.snippet}
        </Text>
      )}
      {badges.length > 0 && (
        <Stack row wrap gap="xs" style={styles.extra}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Stack>
      )}
    </Row>
  );
});

const useStyles = makeStyles(({ space }) => ({ extra: { paddingTop: space.xs } }));
