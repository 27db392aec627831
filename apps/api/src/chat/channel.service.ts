import { Injectable, type OnModuleInit } from '@nestjs/common';
import type {
  Channel,
  ChannelSummary,
  CreateChannel,
  Page,
  PageQuery,
  PortalMember,
  ReadMarker,
  SearchPageQuery,
  UpdateChannel,
  UpdateReadMarker,
} from '@toeboard/contracts';
import { and, eq, isNull, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { ConflictError } from '../common/errors';
import { Database, type Executor } from '../database/database';
import { getSingleRow, pickChangedFields, requireVisibleRow } from '../database/rows';
import {
  channels,
  messages,
  notifications,
  readMarkers,
  type ChannelRow,
  type PortalRow,
} from '../database/schema';
import { matchAll, selectScalar } from '../database/sql';
import { MentionService } from '../mention/mention.service';
import { NotificationService } from '../notification/notification.service';
import { PortalService } from '../portal/portal.service';
import {
  findChannelViewerIds,
  getChannelTarget,
  getVisibleChannel,
  lockChannel,
  queryChannels,
} from './channel-queries';

const DEFAULT_CHANNELS: CreateChannel[] = [
  { name: 'general', isClientVisible: true, isSubcontractorVisible: true },
  { name: 'internal' },
];

function toChannel(row: ChannelRow): Channel {
  const { id, portalId, name, isClientVisible, isSubcontractorVisible } = row;
  return { id, portalId, name, isClientVisible, isSubcontractorVisible };
}

/** The mentions up to `marker`. Replies are left out, because reading a channel does not show them. */
function matchSeenMentions(marker: ReadMarker): SQL {
  const isSeen = matchAll(
    eq(messages.channelId, marker.channelId),
    lte(messages.position, marker.lastReadPosition),
    isNull(messages.parentId),
  );
  return matchAll(
    eq(notifications.userId, marker.userId),
    eq(notifications.targetType, 'message'),
    // A scalar subquery is one primary key lookup. EXISTS may be planned as a scan of the channel.
    selectScalar(
      sql`select ${isSeen} from ${messages} where ${messages.id} = ${notifications.targetId}`,
    ),
  );
}

@Injectable()
export class ChannelService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly portalService: PortalService,
    private readonly mentionService: MentionService,
    private readonly notificationService: NotificationService,
  ) {}

  onModuleInit(): void {
    this.portalService.onPortalSaved.addHandler((change, portal) =>
      this.createDefaultChannels(change, portal),
    );
  }

  listChannels(grant: Grant, query: PageQuery): Promise<Page<ChannelSummary>> {
    return queryChannels(this.database.orm, grant.restrictToActivePortals(), query);
  }

  listPortalChannels(
    grant: Grant,
    portalId: string,
    query: PageQuery,
  ): Promise<Page<ChannelSummary>> {
    return queryChannels(this.database.orm, grant.restrictToPortal(portalId, 'chat'), query);
  }

  async getChannel(grant: Grant, channelId: string): Promise<ChannelSummary> {
    const page = await queryChannels(this.database.orm, grant, { limit: 1 }, channelId);
    return requireVisibleRow(page.items);
  }

  async listMentionable(
    grant: Grant,
    channelId: string,
    query: SearchPageQuery,
  ): Promise<Page<PortalMember>> {
    const { portalId } = await getVisibleChannel(this.database.orm, grant, channelId);
    return this.mentionService.listCandidates(grant, getChannelTarget(portalId, channelId), query);
  }

  async createChannel(
    change: UserChange,
    portalId: string,
    input: CreateChannel,
  ): Promise<Channel> {
    change.grant.requirePermission(portalId, 'channel.manage', 'chat');
    await this.requireUniqueName(change.tx, portalId, input.name);
    return toChannel(await this.insertChannel(change, portalId, input));
  }

  async updateChannel(
    change: UserChange,
    channelId: string,
    patch: UpdateChannel,
  ): Promise<Channel> {
    const { tx, grant } = change;
    const before = await lockChannel(change, channelId);
    grant.requirePermission(before.portalId, 'channel.manage', 'chat');
    const changedFields = pickChangedFields(before, patch);
    if (Object.keys(changedFields).length === 0) return toChannel(before);
    if (changedFields.name) {
      await this.requireUniqueName(tx, before.portalId, changedFields.name, channelId);
    }

    const previousViewerIds = await findChannelViewerIds(tx, before);
    const after = getSingleRow(
      await tx.update(channels).set(changedFields).where(eq(channels.id, channelId)).returning(),
    );
    const viewerIds = await findChannelViewerIds(tx, after);
    this.recordSave(change, after, before, viewerIds);
    const removedViewerIds = previousViewerIds.filter((id) => !viewerIds.includes(id));
    change.publishEvent({ userIds: removedViewerIds }, 'access:changed', {});
    return toChannel(after);
  }

  /** A marker never moves back, so a device that reports late cannot undo another's reading. */
  async updateReadMarker(
    change: UserChange,
    channelId: string,
    input: UpdateReadMarker,
  ): Promise<ReadMarker> {
    const { tx, grant, timestamp: lastReadAt } = change;
    const { lastPosition } = await getVisibleChannel(tx, grant, channelId);
    const lastReadPosition = Math.min(input.lastReadPosition, lastPosition);
    const marker = getSingleRow(
      await tx
        .insert(readMarkers)
        .values({ userId: grant.userId, channelId, lastReadPosition, lastReadAt })
        .onConflictDoUpdate({
          target: [readMarkers.userId, readMarkers.channelId],
          set: {
            lastReadPosition: sql`greatest(${readMarkers.lastReadPosition}, ${lastReadPosition})`,
            lastReadAt,
          },
        })
        .returning(),
    );
    change.publishEvent({ userIds: [grant.userId] }, 'read:update', marker);
    await this.notificationService.markAsRead(change, matchSeenMentions(marker));
    return marker;
  }

  /** Runs when Chat is first enabled. Disabling the module keeps its channels. */
  private async createDefaultChannels(change: UserChange, portal: PortalRow): Promise<void> {
    if (!portal.modules.includes('chat')) return;
    const channelCount = await change.tx.$count(channels, eq(channels.portalId, portal.id));
    if (channelCount > 0) return;
    for (const channel of DEFAULT_CHANNELS) await this.insertChannel(change, portal.id, channel);
  }

  private async insertChannel(
    change: UserChange,
    portalId: string,
    input: CreateChannel,
  ): Promise<ChannelRow> {
    const channel = getSingleRow(
      await change.tx
        .insert(channels)
        .values({ ...input, portalId })
        .returning(),
    );
    this.recordSave(change, channel, null, await findChannelViewerIds(change.tx, channel));
    return channel;
  }

  private recordSave(
    change: UserChange,
    after: ChannelRow,
    before: ChannelRow | null,
    viewerIds: string[],
  ): void {
    const { id, portalId, name } = after;
    change.recordAudit({
      resource: 'channel',
      resourceId: id,
      portalId,
      label: name,
      before,
      after,
    });
    change.publishChanged({ portalId, userIds: viewerIds }, 'channel', id);
  }

  private async requireUniqueName(
    tx: Executor,
    portalId: string,
    name: string,
    excludedId?: string,
  ): Promise<void> {
    const duplicateCount = await tx.$count(
      channels,
      and(
        eq(channels.portalId, portalId),
        sql`lower(${channels.name}) = lower(${name})`,
        excludedId ? ne(channels.id, excludedId) : undefined,
      ),
    );
    if (duplicateCount === 0) return;
    const message = 'This portal already has a channel with this name';
    throw new ConflictError(message, 'duplicate', 'name');
  }
}
