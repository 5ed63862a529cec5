import { zSupportSystem } from '../../../src/api/generated/zod.gen';
import { addDays } from '../../../src/domain/calendarDate';
import type { CalendarDate } from '../../../src/types/common';
import type { SupportSystem } from '../../../src/types/feed';
import childcare from './data/systems/childcare.json';
import consultation from './data/systems/consultation.json';
import health from './data/systems/health.json';
import money from './data/systems/money.json';
import pregnancy from './data/systems/pregnancy.json';
import { buildSampleUrl, toDateTime } from './sampleFields';

const DAYS_BETWEEN_UPDATES = 3;

export function buildSystems(today: CalendarDate): SupportSystem[] {
  const systems = [
    ...money,
    ...health,
    ...childcare,
    ...consultation,
    ...pregnancy,
  ];
  return systems.map((system, index) => {
    const updateDate = addDays(today, -(index + 1) * DAYS_BETWEEN_UPDATES);
    return zSupportSystem.parse({
      ...system,
      url: buildSampleUrl('support', system.id),
      updatedAt: toDateTime(updateDate, '09:00'),
    });
  });
}
