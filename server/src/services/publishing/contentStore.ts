import type { Pool } from 'pg';

import type { CellContext } from '../../importers/table/columns.js';
import { listItems } from '../../repositories/contentRepository.js';

/** What every content command works on. */
export interface ContentStore {
  pool: Pool;
  utcOffsetMinutes: number;
}

export async function loadCellContext({
  pool,
  utcOffsetMinutes,
}: ContentStore): Promise<CellContext> {
  return { wards: await listItems(pool, 'wards'), utcOffsetMinutes };
}
