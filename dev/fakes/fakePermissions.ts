import type { PermissionName, Permissions } from '../../src/ports/permissions';

export interface FakePermissions extends Permissions {
  /** The user refuses these, and grants any other when it is requested. */
  denied: Set<PermissionName>;
  /** Permissions for which the system prompt has been shown. */
  requested: Set<PermissionName>;
  openSettingsCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    denied: new Set(),
    requested: new Set(),
    openSettingsCount: 0,
    isGranted: async name =>
      permissions.requested.has(name) && !permissions.denied.has(name),
    requestPermission(name) {
      permissions.requested.add(name);
      return permissions.isGranted(name);
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
