import type { Scene, SceneContext } from '../scene';
import { buildListStateScenes } from './listStateScenes';
import { FAMILY_QUERY } from './sceneSteps';

function openSystems({ pressControl, t }: SceneContext): Promise<void> {
  return pressControl('tab', t('common.tabs.City'));
}

async function openChildAllowance(context: SceneContext): Promise<void> {
  await openSystems(context);
  await context.page.getByRole('searchbox').fill('児童手当');
  await context.pressControl('button', /^(Child allowance|児童手当)/i);
}

export const SYSTEM_SCENES: Scene[] = [
  ...buildListStateScenes('systems', 'systems', openSystems),
  ...buildListStateScenes('urgent-help', 'systems', ({ pressControl, t }) =>
    pressControl('button', t('urgentHelp.title')),
  ),
  {
    name: 'systems-filter-sheet',
    query: FAMILY_QUERY,
    async prepareScreen(context) {
      await openSystems(context);
      await context.pressControl('button', context.t('systems.purpose'));
      await context.pressControl(
        'checkbox',
        context.t('systems.purposes.health'),
      );
    },
  },
  {
    name: 'systems-no-match',
    query: FAMILY_QUERY,
    async prepareScreen(context) {
      await openSystems(context);
      await context.page.getByRole('searchbox').fill('zeppelin');
    },
  },
  {
    name: 'systems-detail',
    query: FAMILY_QUERY,
    prepareScreen: openChildAllowance,
  },
  {
    name: 'systems-detail-scrolled',
    query: FAMILY_QUERY,
    async prepareScreen(context) {
      await openChildAllowance(context);
      await context.scrollContent(2000);
    },
  },
];
