import { addDays } from '../../../src/domain/calendarDate';
import type { Scene, SceneContext } from '../scene';
import { openCitySection, pickCalendarDate } from './cityActions';
import { buildListStateScenes } from './listStateScenes';
import { FAMILY_QUERY } from './sceneSteps';

function openEvents(context: SceneContext): Promise<void> {
  return openCitySection(context, 'events');
}

async function openDatesSheet(context: SceneContext): Promise<void> {
  await openEvents(context);
  await context.pressControl('button', `${context.t('events.dates')}:`);
}

async function expandOngoingGroup(context: SceneContext): Promise<void> {
  await openEvents(context);
  await context.pressControl('button', context.t('events.ongoing'));
}

async function openCalendar(context: SceneContext): Promise<void> {
  await openEvents(context);
  await context.pressControl('button', context.t('events.views.calendar'));
}

async function openBookableEvent(context: SceneContext): Promise<void> {
  await openEvents(context);
  await context.pressControl('button', context.t('events.bookingBadge'));
}

async function addEventToCalendar(context: SceneContext): Promise<void> {
  await openBookableEvent(context);
  await context.pressControl('button', context.t('events.addToCalendar'));
}

export const EVENT_SCENES: Scene[] = [
  ...buildListStateScenes('events', 'events', openEvents),
  {
    name: 'events-ongoing',
    query: FAMILY_QUERY,
    prepareScreen: expandOngoingGroup,
  },
  {
    name: 'events-dates-sheet',
    query: FAMILY_QUERY,
    prepareScreen: openDatesSheet,
  },
  {
    name: 'events-custom-range',
    query: FAMILY_QUERY,
    async prepareScreen(context) {
      await openDatesSheet(context);
      await pickCalendarDate(context, addDays(context.today, 3));
      await pickCalendarDate(context, addDays(context.today, 12));
      await context.pressControl('button', context.t('common.done'));
    },
  },
  {
    name: 'events-no-match',
    query: FAMILY_QUERY,
    async prepareScreen(context) {
      await openEvents(context);
      await context.page.getByRole('searchbox').fill('zeppelin');
    },
  },
  {
    name: 'events-other-dates',
    query: FAMILY_QUERY,
    async prepareScreen(context) {
      const { page, pressControl, t } = context;
      await openDatesSheet(context);
      await pressControl('radio', t('events.datePresets.today'));
      await pressControl('button', t('common.done'));
      await page.getByRole('searchbox').fill('massage');
    },
  },
  { name: 'events-calendar', query: FAMILY_QUERY, prepareScreen: openCalendar },
  {
    name: 'events-calendar-empty-day',
    query: FAMILY_QUERY,
    async prepareScreen(context) {
      const { pressControl, t } = context;
      await openCalendar(context);
      await pressControl('button', t('events.type'));
      await pressControl('checkbox', t('events.types.consultation'));
      await pressControl('button', t('common.done'));
    },
  },
  {
    name: 'events-detail',
    query: FAMILY_QUERY,
    prepareScreen: openBookableEvent,
  },
  {
    name: 'events-detail-all-day',
    query: FAMILY_QUERY,
    async prepareScreen(context) {
      await expandOngoingGroup(context);
      await context.pressControl('button', context.t('events.until'));
      await context.scrollContent(2000);
    },
  },
  {
    name: 'events-detail-added',
    query: FAMILY_QUERY,
    prepareScreen: addEventToCalendar,
  },
  {
    name: 'events-detail-calendar-denied',
    query: { ...FAMILY_QUERY, deny: 'calendar' },
    prepareScreen: addEventToCalendar,
  },
];
