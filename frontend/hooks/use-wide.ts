import { useWindowDimensions } from 'react-native';
import { layout } from '@/styles/tokens';

export function useWide(): boolean {
  return useWindowDimensions().width >= layout.wide;
}
