import { __iconData as Archive } from 'lucide-react-native/icons/archive'
import { __iconData as ArrowLeft } from 'lucide-react-native/icons/arrow-left'
import { __iconData as Banknote } from 'lucide-react-native/icons/banknote'
import { __iconData as CalendarCheck } from 'lucide-react-native/icons/calendar-check'
import { __iconData as CalendarDays } from 'lucide-react-native/icons/calendar-days'
import { __iconData as ChartColumn } from 'lucide-react-native/icons/chart-column'
import { __iconData as Check } from 'lucide-react-native/icons/check'
import { __iconData as CheckCheck } from 'lucide-react-native/icons/check-check'
import { __iconData as ChevronDown } from 'lucide-react-native/icons/chevron-down'
import { __iconData as ChevronLeft } from 'lucide-react-native/icons/chevron-left'
import { __iconData as ChevronRight } from 'lucide-react-native/icons/chevron-right'
import { __iconData as Clock } from 'lucide-react-native/icons/clock'
import { __iconData as Delete } from 'lucide-react-native/icons/delete'
import { __iconData as Download } from 'lucide-react-native/icons/download'
import { __iconData as Droplets } from 'lucide-react-native/icons/droplets'
import { __iconData as Ellipsis } from 'lucide-react-native/icons/ellipsis'
import { __iconData as FileText } from 'lucide-react-native/icons/file-text'
import { __iconData as FlaskConical } from 'lucide-react-native/icons/flask-conical'
import { __iconData as FolderDown } from 'lucide-react-native/icons/folder-down'
import { __iconData as Funnel } from 'lucide-react-native/icons/funnel'
import { __iconData as HandCoins } from 'lucide-react-native/icons/hand-coins'
import { __iconData as House } from 'lucide-react-native/icons/house'
import { __iconData as IndianRupee } from 'lucide-react-native/icons/indian-rupee'
import { __iconData as Info } from 'lucide-react-native/icons/info'
import { __iconData as LandPlot } from 'lucide-react-native/icons/land-plot'
import { __iconData as Languages } from 'lucide-react-native/icons/languages'
import { __iconData as Leaf } from 'lucide-react-native/icons/leaf'
import { __iconData as List } from 'lucide-react-native/icons/list'
import { __iconData as Lock } from 'lucide-react-native/icons/lock'
import { __iconData as MapPin } from 'lucide-react-native/icons/map-pin'
import { __iconData as MessageSquareText } from 'lucide-react-native/icons/message-square-text'
import { __iconData as Milk } from 'lucide-react-native/icons/milk'
import { __iconData as Minus } from 'lucide-react-native/icons/minus'
import { __iconData as NotebookPen } from 'lucide-react-native/icons/notebook-pen'
import { __iconData as Pencil } from 'lucide-react-native/icons/pencil'
import { __iconData as Phone } from 'lucide-react-native/icons/phone'
import { __iconData as Plus } from 'lucide-react-native/icons/plus'
import { __iconData as Printer } from 'lucide-react-native/icons/printer'
import { __iconData as Recycle } from 'lucide-react-native/icons/recycle'
import { __iconData as Repeat } from 'lucide-react-native/icons/repeat'
import { __iconData as Scale } from 'lucide-react-native/icons/scale'
import { __iconData as Search } from 'lucide-react-native/icons/search'
import { __iconData as Settings } from 'lucide-react-native/icons/settings'
import { __iconData as Share2 } from 'lucide-react-native/icons/share-2'
import { __iconData as ShieldCheck } from 'lucide-react-native/icons/shield-check'
import { __iconData as ShoppingCart } from 'lucide-react-native/icons/shopping-cart'
import { __iconData as Shovel } from 'lucide-react-native/icons/shovel'
import { __iconData as Smartphone } from 'lucide-react-native/icons/smartphone'
import { __iconData as SprayCan } from 'lucide-react-native/icons/spray-can'
import { __iconData as Sprout } from 'lucide-react-native/icons/sprout'
import { __iconData as Stethoscope } from 'lucide-react-native/icons/stethoscope'
import { __iconData as Table } from 'lucide-react-native/icons/table'
import { __iconData as Tag } from 'lucide-react-native/icons/tag'
import { __iconData as Tractor } from 'lucide-react-native/icons/tractor'
import { __iconData as Trash } from 'lucide-react-native/icons/trash'
import { __iconData as TrendingDown } from 'lucide-react-native/icons/trending-down'
import { __iconData as TrendingUp } from 'lucide-react-native/icons/trending-up'
import { __iconData as TriangleAlert } from 'lucide-react-native/icons/triangle-exclamation-point'
import { __iconData as Truck } from 'lucide-react-native/icons/truck'
import { __iconData as Undo2 } from 'lucide-react-native/icons/undo-2'
import { __iconData as Upload } from 'lucide-react-native/icons/upload'
import { __iconData as UserMinus } from 'lucide-react-native/icons/user-minus'
import { __iconData as UserPlus } from 'lucide-react-native/icons/user-plus'
import { __iconData as Users } from 'lucide-react-native/icons/users'
import { __iconData as Wheat } from 'lucide-react-native/icons/wheat'
import { __iconData as X } from 'lucide-react-native/icons/x'

import { Buffalo, Cow, Goat, Hen, Pig, Sheep } from '@/components/icons/animalIcons'
import { outlineOf } from '@/components/icons/outlineOf'

/** SVG paths on a grid of 24. Each is a function, so that an icon's module runs only when it is first drawn. */
export const ICONS = {
  addWorker: () => outlineOf(UserPlus),
  archive: () => outlineOf(Archive),
  attendance: () => outlineOf(CalendarCheck),
  back: () => outlineOf(ArrowLeft),
  backspace: () => outlineOf(Delete),
  buffalo: () => Buffalo,
  calendar: () => outlineOf(CalendarDays),
  call: () => outlineOf(Phone),
  cart: () => outlineOf(ShoppingCart),
  cash: () => outlineOf(Banknote),
  check: () => outlineOf(Check),
  checkAll: () => outlineOf(CheckCheck),
  clock: () => outlineOf(Clock),
  close: () => outlineOf(X),
  compare: () => outlineOf(Scale),
  cow: () => Cow,
  delete: () => outlineOf(Trash),
  document: () => outlineOf(FileText),
  down: () => outlineOf(ChevronDown),
  download: () => outlineOf(Download),
  edit: () => outlineOf(Pencil),
  expense: () => outlineOf(TrendingDown),
  farm: () => outlineOf(LandPlot),
  filter: () => outlineOf(Funnel),
  flask: () => outlineOf(FlaskConical),
  folder: () => outlineOf(FolderDown),
  goat: () => Goat,
  hen: () => Hen,
  home: () => outlineOf(House),
  income: () => outlineOf(TrendingUp),
  info: () => outlineOf(Info),
  language: () => outlineOf(Languages),
  leaf: () => outlineOf(Leaf),
  leave: () => outlineOf(UserMinus),
  list: () => outlineOf(List),
  livestock: () => Cow,
  lock: () => outlineOf(Lock),
  manure: () => outlineOf(Recycle),
  message: () => outlineOf(MessageSquareText),
  milk: () => outlineOf(Milk),
  minus: () => outlineOf(Minus),
  mobile: () => outlineOf(Smartphone),
  next: () => outlineOf(ChevronRight),
  notebook: () => outlineOf(NotebookPen),
  other: () => outlineOf(Ellipsis),
  payment: () => outlineOf(HandCoins),
  pig: () => Pig,
  place: () => outlineOf(MapPin),
  plus: () => outlineOf(Plus),
  previous: () => outlineOf(ChevronLeft),
  print: () => outlineOf(Printer),
  repeat: () => outlineOf(Repeat),
  reports: () => outlineOf(ChartColumn),
  rupee: () => outlineOf(IndianRupee),
  search: () => outlineOf(Search),
  settings: () => outlineOf(Settings),
  share: () => outlineOf(Share2),
  sheep: () => Sheep,
  shield: () => outlineOf(ShieldCheck),
  spray: () => outlineOf(SprayCan),
  sprout: () => outlineOf(Sprout),
  table: () => outlineOf(Table),
  tag: () => outlineOf(Tag),
  tractor: () => outlineOf(Tractor),
  truck: () => outlineOf(Truck),
  undo: () => outlineOf(Undo2),
  upload: () => outlineOf(Upload),
  vet: () => outlineOf(Stethoscope),
  warning: () => outlineOf(TriangleAlert),
  water: () => outlineOf(Droplets),
  wheat: () => outlineOf(Wheat),
  work: () => outlineOf(Shovel),
  workers: () => outlineOf(Users),
}

export type IconName = keyof typeof ICONS
