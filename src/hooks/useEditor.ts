import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import {
  useConfirmation,
  type Confirmation,
} from '../components/feedback/ConfirmationProvider';
import type { EditorState } from '../components/layout/EditorScreen';
import { useDependencies } from '../ports/dependencies';
import { useAppNavigation } from './useAppNavigation';

type Operation = 'save' | 'delete';

interface EditorOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  /** When it rejects, the editor stays open with its draft and shows the failure. */
  onSave: (values: Output) => Promise<void>;
  /** Returns a question to confirm before saving `values`, if there is one. */
  getSaveConfirmation?: (values: Output) => Confirmation | undefined;
}

export interface Editor<
  Values extends FieldValues,
  Output,
> extends EditorState {
  form: UseFormReturn<Values, unknown, Output>;
  /** Saves like `saveForm`, then calls `leaveEditor` instead of going back. */
  saveAndLeave: (leaveEditor: () => void) => Promise<void>;
  /** Asks `confirmation`, then runs `onDelete` and closes the editor. */
  confirmDeletion: (
    confirmation: Confirmation,
    onDelete: () => Promise<void>,
  ) => Promise<void>;
}

/**
 * The behaviour that every editor screen shares: validation on Save, one write
 * for a double tap, a visible failure, and a question before edits are dropped.
 */
export function useEditor<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSave,
  getSaveConfirmation,
}: EditorOptions<Values, Output>): Editor<Values, Output> {
  const { t } = useTranslation();
  const { logger } = useDependencies();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isDirty, submitCount } = form.formState;
  const [isBusy, setIsBusy] = useState(false);
  const [failedOperation, setFailedOperation] = useState<Operation | null>(
    null,
  );
  // A ref, because a second tap or a navigation can precede the next render.
  const phase = useRef<'editing' | 'writing' | 'closing'>('editing');

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async event => {
        if (phase.current === 'writing') {
          event.preventDefault();
        } else if (phase.current === 'editing' && isDirty) {
          event.preventDefault();
          const isConfirmed = await requestConfirmation({
            title: t('common.discard.title'),
            message: t('common.discard.message'),
            confirmLabel: t('common.discard.confirm'),
            cancelLabel: t('common.discard.cancel'),
            isDestructive: true,
          });
          if (isConfirmed) {
            navigation.dispatch(event.data.action);
          }
        }
      }),
    [isDirty, navigation, requestConfirmation, t],
  );

  async function writeAndClose(
    operation: Operation,
    writeChange: () => Promise<void>,
    leaveEditor: () => void,
  ): Promise<void> {
    if (phase.current !== 'editing') {
      return;
    }
    phase.current = 'writing';
    setIsBusy(true);
    setFailedOperation(null);
    try {
      await writeChange();
      phase.current = 'closing';
      // Saving the first profile has already replaced the whole stack.
      if (navigation.isFocused()) {
        leaveEditor();
      }
    } catch (error) {
      logger.logError(`failed to ${operation} a record`, error);
      phase.current = 'editing';
      setIsBusy(false);
      setFailedOperation(operation);
    }
  }

  function saveAndLeave(leaveEditor: () => void): Promise<void> {
    const submitForm = form.handleSubmit(async values => {
      const confirmation = getSaveConfirmation?.(values);
      if (!confirmation || (await requestConfirmation(confirmation))) {
        await writeAndClose('save', () => onSave(values), leaveEditor);
      }
    });
    return submitForm();
  }

  const failure =
    Object.keys(errors).length > 0 ? 'invalidForm' : failedOperation;
  return {
    form,
    isBusy,
    failureMessage: failure ? t(`common.failures.${failure}`) : undefined,
    submitCount,
    saveForm: () => saveAndLeave(navigation.goBack),
    saveAndLeave,
    async confirmDeletion(confirmation, onDelete) {
      if (await requestConfirmation({ isDestructive: true, ...confirmation })) {
        await writeAndClose('delete', onDelete, navigation.goBack);
      }
    },
  };
}
