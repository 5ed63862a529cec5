import { useTranslation } from 'react-i18next';

import { useToast } from '../components/feedback/ToastProvider';
import { buildPhoneUrl } from '../domain/phone';
import { useDependencies } from '../ports/dependencies';

interface ExternalApps {
  openUrl: (url: string) => Promise<void>;
  callPhone: (phone: string) => Promise<void>;
  /** Shares the non-empty `lines` as one text. */
  shareLines: (lines: (string | undefined)[]) => Promise<void>;
}

/** Hands off to other apps. A failure is shown as a toast; nothing rejects. */
export function useExternalApps(): ExternalApps {
  const { t } = useTranslation();
  const { linkOpener, logger, shareSheet } = useDependencies();
  const showToast = useToast();

  async function openUrl(url: string): Promise<void> {
    if (!(await linkOpener.openUrl(url))) {
      showToast({ tone: 'error', message: t('common.failures.link') });
    }
  }

  return {
    openUrl,
    callPhone: phone => openUrl(buildPhoneUrl(phone)),
    async shareLines(lines) {
      try {
        await shareSheet.shareText(lines.filter(line => line).join('\n'));
      } catch (error) {
        logger.logError('failed to share text', error);
        showToast({ tone: 'error', message: t('common.failures.share') });
      }
    },
  };
}
