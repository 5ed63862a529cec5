import {
  buildSampleProfiles,
  type SampleProfiles,
} from '../../sampleContent/families/sampleProfiles';
import type { Scene } from '../scene';
import { buildScene, pressButton, type Step } from './sceneSteps';

const FAMILY = { scenario: 'family' } as const;
const PREGNANCY = { scenario: 'pregnancy' } as const;

function pressProfile(key: keyof SampleProfiles): Step {
  return ({ language, pressControl, today }) =>
    pressControl('button', buildSampleProfiles(today, language)[key].name);
}

/** Presses the banner on Home, then the row in Profiles. */
function openEditor(key: keyof SampleProfiles): Step[] {
  return [pressProfile(key), pressProfile(key)];
}

const pressAddChild = pressButton(t => t('profiles.add.child'));
const pressSave = pressButton(t => t('common.save'));

export const PROFILE_SCENES: Scene[] = [
  buildScene('profiles-list', FAMILY, [pressProfile('baby')]),
  buildScene('profiles-empty', {}, [
    pressButton(t => t('launch.skip')),
    pressButton(t => t('home.welcome.title')),
  ]),
  buildScene('profiles-new-child', {}, [pressAddChild]),
  buildScene('profiles-child-errors', { deny: 'camera' }, [
    pressAddChild,
    pressButton(t => t('common.photoSources.camera')),
    pressSave,
  ]),
  buildScene('profiles-save-failed', { ...FAMILY, fail: 'recordWrites' }, [
    ...openEditor('baby'),
    pressButton(t => t('common.photoSources.library')),
    pressSave,
  ]),
  buildScene('profiles-delete-child', FAMILY, [
    ...openEditor('baby'),
    pressButton(t => t('profiles.remove.child.action')),
  ]),
  buildScene('profiles-pregnancy', PREGNANCY, openEditor('pregnancy')),
  buildScene('profiles-remove-pregnancy', PREGNANCY, [
    ...openEditor('pregnancy'),
    pressButton(t => t('profiles.remove.pregnancy.action')),
  ]),
  buildScene('profiles-birth', PREGNANCY, [
    ...openEditor('pregnancy'),
    pressButton(t => t('profiles.birth.action')),
    ({ pressControl, t }) =>
      pressControl('checkbox', t('profiles.birth.hasTwin')),
  ]),
];
