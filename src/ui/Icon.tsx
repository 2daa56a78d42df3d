import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import CarFront from 'lucide-react-native/icons/car-front';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eraser from 'lucide-react-native/icons/eraser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Gauge from 'lucide-react-native/icons/gauge';
import ImageIcon from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Menu from 'lucide-react-native/icons/menu';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { usePalette } from './theme';
import type { Colour } from './tokens';

// Imported one by one, because Metro would bundle the whole set from the package's index.
const icons = {
  add: Plus,
  addCustomer: UserPlus,
  alert: TriangleAlert,
  back: ArrowLeft,
  backup: DatabaseBackup,
  business: Store,
  camera: Camera,
  check: Check,
  close: X,
  correct: FilePenLine,
  csv: FileSpreadsheet,
  customers: Users,
  delete: Trash,
  draw: PenLine,
  earlier: ChevronLeft,
  edit: Pencil,
  email: Mail,
  erase: Eraser,
  external: ExternalLink,
  gallery: ImageIcon,
  info: Info,
  inspected: Eye,
  jobs: ClipboardList,
  later: ChevronRight,
  lines: ListPlus,
  menu: Menu,
  message: MessageSquare,
  more: EllipsisVertical,
  muchEarlier: ChevronsLeft,
  muchLater: ChevronsRight,
  payment: Wallet,
  phone: Phone,
  place: MapPin,
  pressure_only: Gauge,
  print: Printer,
  repaired: Wrench,
  replaced: CircleDot,
  restore: RotateCcw,
  rotated: Repeat,
  search: Search,
  settings: Settings,
  share: Share2,
  takings: ChartColumn,
  tax: Percent,
  ticked: SquareCheck,
  unticked: Square,
  vehicle: CarFront,
  visit: CalendarPlus,
};

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  colour?: Colour;
  size?: number;
}

export const Icon = memo(function Icon({ name, colour = 'text', size = 22 }: Props): ReactNode {
  const Drawing = icons[name];
  return (
    <Drawing
      color={usePalette()[colour]}
      size={size}
      strokeWidth={2.2}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
});
