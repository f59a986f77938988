import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../../platform/adapters';

interface CameraPermission {
  /** Undefined until the user has answered. */
  isPermitted: boolean | undefined;
  requestPermission: () => void;
}

/** Asks for the camera when the calling component mounts. */
export function useCameraPermission(): CameraPermission {
  const { camera } = usePlatform();
  const [isPermitted, setIsPermitted] = useState<boolean>();
  const requestPermission = useCallback(() => {
    camera.requestPermission().then(setIsPermitted, () => setIsPermitted(false));
  }, [camera]);

  useEffect(requestPermission, [requestPermission]);

  return { isPermitted, requestPermission };
}
