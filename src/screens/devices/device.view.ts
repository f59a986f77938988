import { isDeviceType, type DeviceType } from '@tezgah/domain';
import AirVent from 'lucide-react-native/icons/air-vent';
import Camera from 'lucide-react-native/icons/camera';
import Cpu from 'lucide-react-native/icons/cpu';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import Headphones from 'lucide-react-native/icons/headphones';
import Heater from 'lucide-react-native/icons/heater';
import Laptop from 'lucide-react-native/icons/laptop';
import Microwave from 'lucide-react-native/icons/microwave';
import Monitor from 'lucide-react-native/icons/monitor';
import Plug from 'lucide-react-native/icons/plug';
import Printer from 'lucide-react-native/icons/printer';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Watch from 'lucide-react-native/icons/watch';
import type { IconSource } from '../../components/common';

const ICON_BY_DEVICE_TYPE: Record<DeviceType, IconSource> = {
  phone: Smartphone,
  tablet: Tablet,
  laptop: Laptop,
  desktop: Monitor,
  tv: Tv,
  watch: Watch,
  headphones: Headphones,
  console: Gamepad,
  printer: Printer,
  camera: Camera,
  washing_machine: WashingMachine,
  dishwasher: Utensils,
  refrigerator: Refrigerator,
  oven: Microwave,
  air_conditioner: AirVent,
  boiler: Heater,
  small_appliance: Plug,
  other: Cpu,
};

export function getDeviceIcon(type: string): IconSource {
  return ICON_BY_DEVICE_TYPE[isDeviceType(type) ? type : 'other'];
}
