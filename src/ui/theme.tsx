import { createContext, useContext, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { control: 10, group: 14 };
export const TOUCH_TARGET = 44;
/** SVG text in a browser would otherwise fall back to a serif. */
export const DRAWING_FONT = Platform.select({ web: 'system-ui, sans-serif' });
export const COLUMN_WIDTH = 620;
/** From this window width, a list can sit beside its inputs. */
export const WIDE_FROM = 900;

/** Every text colour keeps a contrast of 4.5 on every ground that it is used on. */
const light = {
  ground: '#F2F2F7',
  surface: '#FFFFFF',
  fill: '#E5E5EB',
  separator: '#D5D5DC',
  outline: '#85858D',
  text: '#0B0B0F',
  secondary: '#53545C',
  tint: '#0052CC',
  onTint: '#FFFFFF',
  tintSoft: '#E1ECFF',
  danger: '#B8101C',
  dangerSoft: '#FDE8E9',
  caution: '#754700',
  cautionSoft: '#FFF1CF',
  good: '#11632A',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof light;

const dark: Colors = {
  ground: '#000000',
  surface: '#1C1C1E',
  fill: '#323236',
  separator: '#3A3A3E',
  outline: '#7C7C84',
  text: '#FFFFFF',
  secondary: '#B4B4BD',
  tint: '#74B4FF',
  onTint: '#00142E',
  tintSoft: '#10294A',
  danger: '#FF8A8A',
  dangerSoft: '#3F1215',
  caution: '#FFCF70',
  cautionSoft: '#362600',
  good: '#6FDC8C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Printed pages are black on white in either theme. */
export const PAPER = { sheet: '#FFFFFF', ink: '#000000' };

const DarkContext = createContext(false);

export function ThemeProvider({
  theme,
  children,
}: {
  theme: 'system' | 'light' | 'dark';
  children: ReactNode;
}) {
  const system = useColorScheme();
  return (
    <DarkContext value={(theme === 'system' ? system : theme) === 'dark'}>{children}</DarkContext>
  );
}

export const useIsDark = () => useContext(DarkContext);

export const useColors = (): Colors => (useIsDark() ? dark : light);

/** A hook for styles made once for each theme. In a browser they cost far less than inline ones. */
export function themed<Styles>(create: (colors: Colors) => Styles): () => Styles {
  const [inLight, inDark] = [create(light), create(dark)];
  return function useThemed() {
    return useIsDark() ? inDark : inLight;
  };
}
