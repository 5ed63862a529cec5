import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/colors';
import type { DiaryEntryType } from '../../types/records';

export const ENTRY_TYPE_STYLES: Record<
  DiaryEntryType,
  { icon: IconName; tone: Tone }
> = {
  note: { icon: 'note-text-outline', tone: 'primary' },
  milestone: { icon: 'star', tone: 'warning' },
  illness: { icon: 'thermometer', tone: 'error' },
};
