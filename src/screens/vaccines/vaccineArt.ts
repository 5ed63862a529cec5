import type { CoverArt } from '../../components/Cover';
import type { VaccineCategory } from '../../types/feed';

export const VACCINE_ART: Record<VaccineCategory, CoverArt> = {
  routine: {
    gradient: ['pink', 'peach'],
    illustrations: ['syringe', 'adhesiveBandage', 'sparkles'],
  },
  voluntary: {
    gradient: ['lilac', 'pink'],
    illustrations: ['syringe', 'teddyBear', 'sparkles'],
  },
};
