import type { ReactNode } from 'react';
import { FileImage } from '../../../shared/files';
import { useTheme } from '../../../shared/theme';
import { Avatar } from '../../../shared/ui';

interface WorkerPhotoProps {
  photoKey: string | null | undefined;
  size?: number;
}

export function WorkerPhoto({ photoKey, size = 40 }: WorkerPhotoProps): ReactNode {
  const { radius } = useTheme();
  const placeholder = <Avatar icon="user" size={size} />;
  if (!photoKey) return placeholder;
  return (
    <FileImage
      source={{ fileKey: photoKey }}
      placeholder={placeholder}
      style={{ width: size, height: size, borderRadius: radius.md }}
    />
  );
}
