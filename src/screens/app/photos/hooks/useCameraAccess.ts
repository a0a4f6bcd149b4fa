import { useCameraPermissions } from 'expo-camera';
import { useOnResume } from '@/screens/shared/hooks/useOnResume';

/** Asks for the camera, and looks again when the user comes back from the system's settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [permission, , refresh] = useCameraPermissions({ request: true });
  useOnResume(refresh);

  if (!permission) return 'asking';
  return permission.granted ? 'granted' : 'denied';
}
