import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { ActivityIndicator } from 'react-native';

import type { PlotProps } from './Plot';

const loadPlot = () => import('./Plot');
const OPTIONS = { locateFile: (file: string) => `/${file}` };

/** In a browser Skia is 8 MB of WebAssembly, so it loads only when a chart opens. */
export function LoadedPlot(props: PlotProps) {
  const waiting = (
    <ActivityIndicator aria-label="Loading the chart" size="large" style={{ flex: 1 }} />
  );
  return (
    <WithSkiaWeb getComponent={loadPlot} opts={OPTIONS} componentProps={props} fallback={waiting} />
  );
}
