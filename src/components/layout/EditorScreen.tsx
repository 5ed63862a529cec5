import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { Button, type Action } from '../Button';
import { FormContent } from '../form/FormContent';
import { StackScreen } from './StackScreen';

export interface EditorState {
  isBusy: boolean;
  /** Why the last save or delete did not go through. */
  failureMessage: string | undefined;
  submitCount: number;
  saveForm: () => void;
}

interface EditorScreenProps {
  title: string;
  editor: EditorState;
  children: ReactNode;
  saveLabel?: string;
  /** A second way to save, above the Save button. */
  secondaryAction?: Action;
  /** Disables Save, because the draft does not have the photos yet. */
  isImportingPhotos?: boolean;
}

export function EditorScreen({
  title,
  editor,
  children,
  saveLabel,
  secondaryAction,
  isImportingPhotos = false,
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
          {secondaryAction && (
            <Button isCompact variant="secondary" {...secondaryAction} />
          )}
          <Button
            label={saveLabel ?? t('common.save')}
            isBusy={editor.isBusy || isImportingPhotos}
            onPress={editor.saveForm}
          />
        </>
      }
    >
      <FormContent submitCount={editor.submitCount}>{children}</FormContent>
    </StackScreen>
  );
}
