import { useToast } from 'heroui-native/toast';
import { AccessibilityInfo } from 'react-native';
import { joinParts } from '@/lib/text/text';
import { ToastCard, type ToastContent } from './ToastCard';

const SHOWN_FOR_MS = 5000;

export function useToasts() {
  const { toast: toaster } = useToast();

  /** Replaces the toast on show, for 5 s or as long as the accessibility settings ask. */
  async function show(toast: ToastContent, onHide?: () => void) {
    AccessibilityInfo.announceForAccessibility(
      joinParts([toast.title, toast.mark, toast.detail], ', '),
    );
    toaster.show({
      duration: await AccessibilityInfo.getRecommendedTimeoutMillis(SHOWN_FOR_MS),
      onHide,
      component: (props) => <ToastCard {...props} content={toast} />,
    });
  }

  return { show };
}
