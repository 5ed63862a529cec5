import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ModalOverlay } from '../ModalOverlay';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true when the user confirms. Close any bottom sheet first. */
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface DialogProps extends Confirmation {
  onResult: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ModalOverlay
      accessibilityLabel={title}
      onClose={() => onResult(false)}
      style={styles.overlay}
    >
      <ScrollView
        bounces={false}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={() => onResult(true)}
        />
        <Button
          variant="text"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onResult(false)}
        />
      </ScrollView>
    </ModalOverlay>
  );
}

export function ConfirmationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [dialog, setDialog] = useState<DialogProps | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => {
        setDialog({
          ...confirmation,
          onResult: isConfirmed => {
            setDialog(null);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {dialog && <Dialog {...dialog} />}
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) {
    throw new Error('useConfirmation requires a ConfirmationProvider');
  }
  return requestConfirmation;
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '88%',
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  message: { marginBottom: SPACING.md },
});
