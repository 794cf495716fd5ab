// One import for each icon: the package's index would add all of them to the bundle.
import Anchor from 'lucide-react-native/icons/anchor';
import Archive from 'lucide-react-native/icons/archive';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveRight from 'lucide-react-native/icons/move-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';

import type { Tone } from './Text';
import { useColors } from './theme';

const ICONS = {
  add: Plus,
  air: Wind,
  anchor: Anchor,
  arrow: MoveRight,
  back: ChevronLeft,
  backup: Archive,
  caution: TriangleAlert,
  chart: ChartSpline,
  check: Check,
  close: X,
  delete: Trash2,
  duplicate: Copy,
  edit: Pencil,
  error: CircleAlert,
  file: FileUp,
  forward: ChevronRight,
  info: Info,
  list: List,
  lock: Lock,
  marks: Target,
  more: Ellipsis,
  pins: Rows3,
  premium: Star,
  print: Printer,
  reach: MoveHorizontal,
  ruler: Ruler,
  search: Search,
  settings: Settings,
  share: Share,
  shoot: Crosshair,
  sight: Eye,
  slope: TriangleRight,
  subtract: Minus,
  undo: Undo2,
};

export type IconName = keyof typeof ICONS;

export const Icon = memo(function Icon({
  name,
  tone = 'tint',
  size = 22,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const Glyph = ICONS[name];
  return <Glyph aria-hidden color={useColors()[tone]} size={size} style={{ flexShrink: 0 }} />;
});
