import { writeFileSync } from 'node:fs';

import { buildNoticesJson, NOTICES_PATH } from './licenseNotices';
import { NATIVE_PLATFORMS } from './reactNativeCli';
import { buildReleaseBundle } from './releaseBundle';

const bundles = NATIVE_PLATFORMS.map(buildReleaseBundle);
writeFileSync(NOTICES_PATH, buildNoticesJson(bundles));
