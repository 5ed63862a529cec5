import type { CoverArt } from '../../components/Cover';
import type { Salon } from '../../types/feed';

const SALON_ART: [CoverArt, ...CoverArt[]] = [
  {
    gradient: ['peach', 'pink'],
    illustrations: ['teddyBear', 'balloon', 'sparkles'],
  },
  {
    gradient: ['mint', 'sky'],
    illustrations: ['houseWithGarden', 'teddyBear', 'sparkles'],
  },
  {
    gradient: ['sky', 'lilac'],
    illustrations: ['hatchingChick', 'teddyBear', 'balloon'],
  },
  {
    gradient: ['mint', 'peach'],
    illustrations: ['tulip', 'teddyBear', 'sparkles'],
  },
  {
    gradient: ['lilac', 'pink'],
    illustrations: ['drum', 'teddyBear', 'balloon'],
  },
];

/** Derived from the id, so that a salon has the same picture on every screen. */
export function getSalonArt({ id }: Salon): CoverArt {
  const checksum = Array.from(id).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return SALON_ART[checksum % SALON_ART.length] ?? SALON_ART[0];
}
