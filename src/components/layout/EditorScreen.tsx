import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ScrollContent } from './ScrollContent';
import { StackScreen } from './StackScreen';

export interface EditorState {
  isBusy: boolean;
  /** Why the last save or delete did not go through. */
  failureMessage: string | undefined;
  saveForm: () => void;
}

interface EditorScreenProps {
  title: string;
  editor: EditorState;
  children: ReactNode;
  saveLabel?: string;
  /** Holds Save back while the draft is incomplete, as during a photo import. */
  isWaiting?: boolean;
}

export function EditorScreen({
  title,
  editor,
  children,
  saveLabel,
  isWaiting = false,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen
      isEditor
      title={title}
      footer={
        <>
          {editor.failureMessage ? (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              message={editor.failureMessage}
            />
          ) : null}
          <Button
            label={saveLabel ?? t('common.save')}
            isBusy={editor.isBusy || isWaiting}
            onPress={editor.saveForm}
          />
        </>
      }
    >
      <ScrollContent contentStyle={styles.fields}>{children}</ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
});
