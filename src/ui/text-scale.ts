import { useWindowDimensions } from 'react-native';

/** A phone scales font sizes by itself. */
export const fontSize = (points: number): number => points;

export const useTextScale = (): number => useWindowDimensions().fontScale;
