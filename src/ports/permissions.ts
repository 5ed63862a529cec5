export const PERMISSION_NAMES = [
  'location',
  'camera',
  'photos',
  'notifications',
  'calendar',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

export interface Permissions {
  /** Never shows a prompt. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt if it is still allowed; returns whether granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
