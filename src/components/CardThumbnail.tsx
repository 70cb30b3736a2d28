import type { ReactElement } from 'react';
import { useClient } from '../context';
import { Thumbnail } from './Thumbnail';

const MAX_THUMBNAIL_SIZE = 72;

interface CardThumbnailProps {
  card: { title: string; photoUrl: string | null };
  size?: number;
}

export function CardThumbnail({ card, size }: CardThumbnailProps): ReactElement {
  const client = useClient();
  const variant = size !== undefined && size > MAX_THUMBNAIL_SIZE ? undefined : 'thumbnail';
  const uri = card.photoUrl && client.getMediaUrl(card.photoUrl, variant);
  return <Thumbnail name={card.title} uri={uri} size={size} />;
}
