import { isDeviceType, type DeviceType } from '@tezgah/domain';
import type { RecentFault } from '../../../database/queries/workOrderIntake.queries';
import { t } from '../../../i18n';
import { rankPhrases, splitPhrases } from './phraseList.model';

const MAX_SUGGESTION_COUNT = 10;
const MAX_SUGGESTION_LENGTH = 32;

/** Devices of one category have the same usual faults and accessories. */
type DeviceCategory = 'mobile' | 'computer' | 'tv' | 'washer' | 'climate' | 'other';

const CATEGORY_BY_DEVICE_TYPE: Partial<Record<DeviceType, DeviceCategory>> = {
  phone: 'mobile',
  tablet: 'mobile',
  laptop: 'computer',
  desktop: 'computer',
  tv: 'tv',
  washing_machine: 'washer',
  dishwasher: 'washer',
  refrigerator: 'climate',
  oven: 'climate',
  air_conditioner: 'climate',
  boiler: 'climate',
};

function getDeviceCategory(deviceType: string): DeviceCategory {
  return (isDeviceType(deviceType) && CATEGORY_BY_DEVICE_TYPE[deviceType]) || 'other';
}

/** Each default counts as one occurrence, so the faults that the shop repeats outrank it. */
export function getFaultSuggestions(recentFaults: RecentFault[], deviceType: string): string[] {
  const defaultFaults = splitPhrases(t(`intake.usualFaults.${getDeviceCategory(deviceType)}`));
  const shopFaults = recentFaults
    .filter((recentFault) => recentFault.deviceType === deviceType)
    .flatMap(({ fault }) => splitPhrases(fault))
    .filter((fault) => fault.length <= MAX_SUGGESTION_LENGTH);
  return rankPhrases([...defaultFaults, ...shopFaults]).slice(0, MAX_SUGGESTION_COUNT);
}

export function getAccessorySuggestions(deviceType: string): string[] {
  return splitPhrases(t(`intake.usualAccessories.${getDeviceCategory(deviceType)}`));
}
