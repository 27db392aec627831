import type { ReactNode } from 'react';
import type { Tone } from '../../theme';
import { Avatar, type IconName } from '../../ui';
import { getFileKind, type FileKind } from '../file-metadata';

const APPEARANCE: Record<FileKind, { icon: IconName; tone: Tone }> = {
  pdf: { icon: 'file-text', tone: 'danger' },
  image: { icon: 'image', tone: 'info' },
  other: { icon: 'file', tone: 'neutral' },
};

export function FileIcon({ mimeType, size }: { mimeType: string; size?: number }): ReactNode {
  return <Avatar {...APPEARANCE[getFileKind(mimeType)]} size={size} />;
}
