import {
  buildSampleProfiles,
  type SampleProfiles,
} from '../../sampleContent/families/sampleProfiles';
import type { Scene } from '../scene';
import {
  buildScene,
  FAMILY_QUERY,
  PREGNANCY_QUERY,
  pressButton,
  pressSave,
  skipFirstLaunch,
  type Step,
} from './sceneSteps';

function pressProfile(key: keyof SampleProfiles): Step {
  return ({ language, pressControl, today }) =>
    pressControl('button', buildSampleProfiles(today, language)[key].name);
}

/** Presses the banner on Home, then the row in Profiles. */
function openEditor(key: keyof SampleProfiles): Step[] {
  return [pressProfile(key), pressProfile(key)];
}

const pressAddChild = pressButton(t => t('profiles.add.child'));

export const PROFILE_SCENES: Scene[] = [
  buildScene('profiles-list', FAMILY_QUERY, [pressProfile('baby')]),
  buildScene('profiles-empty', {}, [
    skipFirstLaunch,
    pressButton(t => t('home.welcome.title')),
  ]),
  buildScene('profiles-new-child', {}, [pressAddChild]),
  buildScene('profiles-child-errors', { deny: 'camera' }, [
    pressAddChild,
    pressButton(t => t('common.photoSources.camera')),
    pressSave,
  ]),
  buildScene(
    'profiles-save-failed',
    { ...FAMILY_QUERY, fail: 'recordWrites' },
    [
      ...openEditor('baby'),
      pressButton(t => t('common.photoSources.library')),
      pressSave,
    ],
  ),
  buildScene('profiles-delete-child', FAMILY_QUERY, [
    ...openEditor('baby'),
    pressButton(t => t('profiles.remove.child.action')),
  ]),
  buildScene('profiles-pregnancy', PREGNANCY_QUERY, openEditor('pregnancy')),
  buildScene('profiles-remove-pregnancy', PREGNANCY_QUERY, [
    ...openEditor('pregnancy'),
    pressButton(t => t('profiles.remove.pregnancy.action')),
  ]),
  buildScene('profiles-birth', PREGNANCY_QUERY, [
    ...openEditor('pregnancy'),
    pressButton(t => t('profiles.birth.action')),
    ({ pressControl, t }) =>
      pressControl('checkbox', t('profiles.birth.hasTwin')),
  ]),
];
