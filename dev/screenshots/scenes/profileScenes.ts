import {
  buildSampleProfiles,
  type SampleProfiles,
} from '../../sampleContent/families/sampleProfiles';
import type { Scene, SceneContext } from '../scene';

/** The first press is on Home's banner; a second one is on the row in Profiles. */
function pressProfile(
  { language, pressControl, today }: SceneContext,
  key: keyof SampleProfiles,
): Promise<void> {
  return pressControl('button', buildSampleProfiles(today, language)[key].name);
}

async function openEditor(
  context: SceneContext,
  key: keyof SampleProfiles,
): Promise<void> {
  await pressProfile(context, key);
  await pressProfile(context, key);
}

export const PROFILE_SCENES: Scene[] = [
  {
    name: 'profiles-list',
    query: { scenario: 'family' },
    prepareScreen: context => pressProfile(context, 'baby'),
  },
  {
    name: 'profiles-empty',
    async prepareScreen({ pressControl, t }) {
      await pressControl('button', t('launch.skip'));
      await pressControl('button', t('home.welcome.title'));
    },
  },
  {
    name: 'profiles-new-child',
    prepareScreen: ({ pressControl, t }) =>
      pressControl('button', t('profiles.add.child')),
  },
  {
    name: 'profiles-child-errors',
    query: { deny: 'camera' },
    async prepareScreen({ pressControl, t }) {
      await pressControl('button', t('profiles.add.child'));
      await pressControl('button', t('common.photoSources.camera'));
      await pressControl('button', t('common.save'));
    },
  },
  {
    name: 'profiles-save-failed',
    query: { scenario: 'family', fail: 'recordWrites' },
    async prepareScreen(context) {
      await openEditor(context, 'baby');
      await context.pressControl(
        'button',
        context.t('common.photoSources.library'),
      );
      await context.pressControl('button', context.t('common.save'));
    },
  },
  {
    name: 'profiles-delete-child',
    query: { scenario: 'family' },
    async prepareScreen(context) {
      await openEditor(context, 'baby');
      await context.pressControl(
        'button',
        context.t('profiles.remove.child.action'),
      );
    },
  },
  {
    name: 'profiles-pregnancy',
    query: { scenario: 'pregnancy' },
    prepareScreen: context => openEditor(context, 'pregnancy'),
  },
  {
    name: 'profiles-remove-pregnancy',
    query: { scenario: 'pregnancy' },
    async prepareScreen(context) {
      await openEditor(context, 'pregnancy');
      await context.pressControl(
        'button',
        context.t('profiles.remove.pregnancy.action'),
      );
    },
  },
  {
    name: 'profiles-birth',
    query: { scenario: 'pregnancy' },
    async prepareScreen(context) {
      await openEditor(context, 'pregnancy');
      await context.pressControl('button', context.t('profiles.birth.action'));
      await context.pressControl(
        'checkbox',
        context.t('profiles.birth.hasTwin'),
      );
    },
  },
];
