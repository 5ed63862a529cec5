import type { CoverArt } from '../../components/Cover';
import type { Purpose, SupportSystem } from '../../types/feed';

const PURPOSE_ART: Record<Purpose, CoverArt> = {
  money: {
    gradient: ['peach', 'pink'],
    illustrations: ['purse', 'coin', 'sparkles'],
  },
  health: {
    gradient: ['sky', 'mint'],
    illustrations: ['stethoscope', 'adhesiveBandage', 'sparkles'],
  },
  childcare: {
    gradient: ['mint', 'peach'],
    illustrations: ['houseWithGarden', 'teddyBear', 'balloon'],
  },
  consultation: {
    gradient: ['lilac', 'sky'],
    illustrations: ['heartHands', 'tulip', 'speechBalloon'],
  },
  pregnancy: {
    gradient: ['pink', 'lilac'],
    illustrations: ['hatchingChick', 'babyBottle', 'sparklingHeart'],
  },
};

export function getSystemArt(system: SupportSystem): CoverArt {
  return PURPOSE_ART[system.purposes[0] ?? 'consultation'];
}
