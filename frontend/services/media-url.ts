import { keptWidth } from '@event-companion/contract/shared/media';
import { PixelRatio } from 'react-native';
import { SERVER_URL } from '@/constants/server';

/** The full address of an upload. Given the width it is shown at, a picture comes in the nearest kept size. */
export function mediaUrl(url: string, shownWidth?: number): string {
  const width = shownWidth && keptWidth(shownWidth * Math.min(2, PixelRatio.get()));
  return `${SERVER_URL}${url}${width ? `?w=${width}` : ''}`;
}
