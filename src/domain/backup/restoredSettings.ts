import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '../../types/settings';

const SETTING_NAMES = settingsSchema.keyof().options;

/**
 * Returns the backup's values for the settings that are still at their default.
 * A setting in `chosenNames` stays, because the user chose that default.
 */
export function getRestoredSettings(
  backupSettings: Settings,
  phoneSettings: Settings,
  chosenNames: readonly string[],
): Partial<Settings> {
  const restoredNames = SETTING_NAMES.filter(
    name =>
      !chosenNames.includes(name) &&
      phoneSettings[name] === DEFAULT_SETTINGS[name] &&
      phoneSettings[name] !== backupSettings[name],
  );
  return Object.fromEntries(
    restoredNames.map(name => [name, backupSettings[name]]),
  );
}
