import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';
import { mediaUrl } from '@/services/media-url';

export interface PictureProps {
  /** An address from `POST /media`. */
  url: string;
  /** About how wide it is shown, so that no more is fetched than that needs. */
  width: number;
  /** Empty for a picture that only decorates. */
  alt: string;
  fit?: ImageContentFit;
  style?: StyleProp<ImageStyle>;
}

export function Picture({ url, width, alt, fit = 'cover', style }: PictureProps): ReactNode {
  return (
    <Image
      source={mediaUrl(url, width)}
      recyclingKey={url}
      alt={alt}
      accessibilityLabel={alt}
      contentFit={fit}
      style={style}
    />
  );
}
