import type { Avatar } from '../types/records';
import type { IllustrationName } from './illustrations';

interface AvatarStyle {
  illustration: IllustrationName;
  ringColor: string;
}

export const AVATAR_STYLES: Record<Avatar, AvatarStyle> = {
  rabbit: { illustration: 'rabbitFace', ringColor: '#EC7FA6' },
  bear: { illustration: 'bear', ringColor: '#58B2E3' },
  cat: { illustration: 'catFace', ringColor: '#55C4A0' },
  panda: { illustration: 'panda', ringColor: '#E9AE3A' },
  fox: { illustration: 'fox', ringColor: '#A884D6' },
  koala: { illustration: 'koala', ringColor: '#F58F7C' },
  penguin: { illustration: 'penguin', ringColor: '#45B5BF' },
  dog: { illustration: 'dogFace', ringColor: '#86B862' },
  lion: { illustration: 'lion', ringColor: '#7F93E0' },
  hamster: { illustration: 'hamster', ringColor: '#C98F6B' },
};
