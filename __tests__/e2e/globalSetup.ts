import { startTestEnvironment } from '../../dev/scripts/testEnvironment';

/** Returns the teardown. Workers inherit the variables that are set here. */
export default async function setUpEnvironment(): Promise<() => Promise<void>> {
  const environment = await startTestEnvironment();
  process.env.E2E_PREVIEW_URL = environment.previewUrl;
  return environment.stopServices;
}
