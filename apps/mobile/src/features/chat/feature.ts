import type { Feature } from '../../shared/feature';
import { ChatSync } from './components/ChatSync';
import { PortalChannels } from './components/PortalChannels';
import { useUnreadCount } from './hooks/useChannels';
import { ChannelScreen } from './screens/ChannelScreen';
import { ChatTab } from './screens/ChatTab';
import { MessageSearchScreen } from './screens/MessageSearchScreen';
import { ThreadScreen } from './screens/ThreadScreen';

export const chatFeature: Feature = {
  screens: {
    Channel: { component: ChannelScreen },
    Thread: { component: ThreadScreen },
    MessageSearch: { component: MessageSearchScreen },
  },
  tabs: { Chat: { component: ChatTab, useBadge: useUnreadCount } },
  portalTabs: { chat: PortalChannels },
  slots: { background: ChatSync },
};
