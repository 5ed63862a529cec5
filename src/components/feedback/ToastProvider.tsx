import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../../theme/metrics';
import { useEntranceProgress } from '../../theme/motion';
import { Banner } from '../Banner';

const TOAST_STYLES = {
  success: { icon: 'check-circle', durationMs: 2500 },
  error: { icon: 'alert-circle', durationMs: 6000 },
} as const;

interface Toast {
  tone: keyof typeof TOAST_STYLES;
  message: string;
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shown at the top, where the keyboard cannot cover it. */
function ToastView({ tone, message }: Toast): ReactElement {
  const insets = useSafeAreaInsets();
  const opacity = useEntranceProgress();
  return (
    <Animated.View
      style={[styles.toast, { top: insets.top + SPACING.sm, opacity }]}
    >
      <Banner tone={tone} icon={TOAST_STYLES[tone].icon} message={message} />
    </Animated.View>
  );
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      TOAST_STYLES[toast.tone].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider');
  }
  return showToast;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    borderRadius: RADIUS.small,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
});
