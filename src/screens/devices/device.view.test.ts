import Cpu from 'lucide-react-native/icons/cpu';
import { getDeviceIcon } from './device.view';

it('gives the generic icon to a type that the app does not offer', () => {
  expect(getDeviceIcon('Drone')).toBe(Cpu);
});
