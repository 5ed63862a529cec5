import type { CoverArt } from '../../components/Cover';
import type { EventType } from '../../types/feed';

export const EVENT_ART: Record<EventType, CoverArt> = {
  workshop: {
    gradient: ['pink', 'peach'],
    illustrations: ['artistPalette', 'crayon', 'sparkles'],
  },
  class: {
    gradient: ['mint', 'sky'],
    illustrations: ['babyBottle', 'openBook', 'hatchingChick'],
  },
  play: {
    gradient: ['lilac', 'pink'],
    illustrations: ['drum', 'teddyBear', 'sparkles'],
  },
  storytime: {
    gradient: ['sky', 'mint'],
    illustrations: ['books', 'teddyBear', 'sparkles'],
  },
  consultation: {
    gradient: ['lilac', 'sky'],
    illustrations: ['heartHands', 'tulip', 'speechBalloon'],
  },
  festival: {
    gradient: ['peach', 'pink'],
    illustrations: ['balloon', 'drum', 'sparkles'],
  },
  other: {
    gradient: ['mint', 'peach'],
    illustrations: ['tulip', 'rabbitFace', 'sparkles'],
  },
};
