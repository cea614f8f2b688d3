import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
