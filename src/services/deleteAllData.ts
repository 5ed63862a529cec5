import type { AppDependencies } from '../ports/dependencies';
import { getPhotoDirectory } from './photoFiles';
import { unsubscribeAllTopics } from './topicSubscriptions';

/** Call while the store is stopped. Rejects at the first failure, and can be repeated. */
export async function deleteAllData(
  dependencies: AppDependencies,
): Promise<void> {
  const { databases, fileSystem, scheduler } = dependencies;
  const { temporaryDirectory } = fileSystem;

  // Before the photos, so that no record ever names a missing file.
  await databases.records.clear();
  await fileSystem.removePath(getPhotoDirectory(fileSystem));
  await scheduler.clearNotifications();
  await unsubscribeAllTopics(dependencies);
  await databases.cache.clear();
  // The directory itself belongs to the system.
  for (const name of await fileSystem.listDirectory(temporaryDirectory)) {
    await fileSystem.removePath(`${temporaryDirectory}/${name}`);
  }
  // Last, so that First launch appears only once everything else is gone.
  await databases.preferences.clear();
}
