import {
  getAmountDue,
  getWorkOrderCode,
  isDeviceType,
  isOpenStatus,
  KURUS_PER_LIRA,
  WORK_ORDER_STATUSES,
  type DeviceType,
  type WorkOrderStatus,
} from '@tezgah/domain';
import type { TrackedOrder } from './tracking.repository.js';

interface StatusView {
  label: string;
  message: string;
  tone: 'accent' | 'success' | 'danger';
}

export interface StepView {
  label: string;
  state: 'done' | 'current' | 'upcoming';
  time?: string;
}

export interface TrackingView {
  shop: { name: string; address: string; phone: string | null };
  deviceName: string;
  code: string;
  status: StatusView;
  figures: { label: string; value: string }[];
  steps: StepView[];
}

const VIEW_BY_STATUS: Record<WorkOrderStatus, StatusView> = {
  received: { label: 'Alındı', message: 'Cihazınız bizde, sırasını bekliyor.', tone: 'accent' },
  diagnosing: { label: 'Arıza tespiti', message: 'Cihazınızı inceliyoruz.', tone: 'accent' },
  waiting_parts: {
    label: 'Parça bekliyor',
    message: 'Parça gelince onarıma başlayacağız.',
    tone: 'accent',
  },
  repairing: { label: 'Onarımda', message: 'Cihazınızın onarımı sürüyor.', tone: 'accent' },
  ready: { label: 'Hazır', message: 'Cihazınızı teslim alabilirsiniz.', tone: 'success' },
  delivered: { label: 'Teslim edildi', message: 'Güle güle kullanın.', tone: 'success' },
  cancelled: {
    label: 'İptal edildi',
    message: 'Ayrıntılar için bize ulaşabilirsiniz.',
    tone: 'danger',
  },
};

/** The page's own wording, like its statuses: the server imports nothing from the app's catalogue. */
const LABEL_BY_DEVICE_TYPE: Record<DeviceType, string> = {
  phone: 'Telefon',
  tablet: 'Tablet',
  laptop: 'Dizüstü',
  desktop: 'Masaüstü',
  tv: 'Televizyon',
  watch: 'Saat',
  headphones: 'Kulaklık',
  console: 'Oyun konsolu',
  printer: 'Yazıcı',
  camera: 'Kamera',
  washing_machine: 'Çamaşır makinesi',
  dishwasher: 'Bulaşık makinesi',
  refrigerator: 'Buzdolabı',
  oven: 'Fırın',
  air_conditioner: 'Klima',
  boiler: 'Kombi',
  small_appliance: 'Küçük ev aleti',
  other: 'Cihaz',
};

/** Most repairs wait for no part, so that step is listed only once it has happened. */
const USUAL_STATUSES: WorkOrderStatus[] = ['diagnosing', 'repairing', 'ready', 'delivered'];

const UNKNOWN_VALUE = 'Belli değil';

const AMOUNT_FORMAT = new Intl.NumberFormat('tr-TR', { style: 'currency', currency: 'TRY' });
const DAY_FORMAT = new Intl.DateTimeFormat('tr-TR', { dateStyle: 'medium', timeZone: 'UTC' });
const TIME_FORMAT = new Intl.DateTimeFormat('tr-TR', {
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  timeZone: 'Europe/Istanbul',
});

function formatDeviceName({ type, brand, model }: TrackedOrder['device']): string {
  const typeLabel = isDeviceType(type) ? LABEL_BY_DEVICE_TYPE[type] : type;
  return `${brand} ${model || typeLabel}`.trim();
}

/** A closed order has no figures: what it left unpaid is settled on the customer's account. */
function listFigures(order: TrackedOrder['order']): TrackingView['figures'] {
  if (!isOpenStatus(order.status)) return [];
  // A shop that has quoted an estimate may enter the lines only at delivery.
  const isPriced = order.total > 0 || (order.status === 'ready' && !order.estimate);
  return [
    {
      label: 'Tahmini teslim',
      value: order.dueDate ? DAY_FORMAT.format(new Date(order.dueDate)) : UNKNOWN_VALUE,
    },
    {
      label: 'Ödenecek tutar',
      value: isPriced ? AMOUNT_FORMAT.format(getAmountDue(order) / KURUS_PER_LIRA) : UNKNOWN_VALUE,
    },
  ];
}

function listSteps({ order, statusEvents }: TrackedOrder): StepView[] {
  const pastSteps = statusEvents.map(({ status, at }, index): StepView => ({
    label: VIEW_BY_STATUS[status].label,
    state: index === statusEvents.length - 1 ? 'current' : 'done',
    time: TIME_FORMAT.format(new Date(at)),
  }));
  const upcomingSteps = WORK_ORDER_STATUSES.slice(WORK_ORDER_STATUSES.indexOf(order.status) + 1)
    .filter((status) => USUAL_STATUSES.includes(status))
    .map((status): StepView => ({ label: VIEW_BY_STATUS[status].label, state: 'upcoming' }));
  return [...pastSteps, ...upcomingSteps];
}

export function toTrackingView(trackedOrder: TrackedOrder): TrackingView {
  const { order, business, device } = trackedOrder;
  const { name, address, district, city, phone } = business;
  return {
    shop: { name, phone, address: `${address}, ${district} / ${city}` },
    deviceName: formatDeviceName(device),
    code: getWorkOrderCode(order.id),
    status: VIEW_BY_STATUS[order.status],
    figures: listFigures(order),
    steps: listSteps(trackedOrder),
  };
}
