import { useState } from 'react';

import { getDeviceRegion } from '@/services/locale';

export function useDeviceRegion(): ReturnType<typeof getDeviceRegion> {
  const [region] = useState(getDeviceRegion);
  return region;
}
