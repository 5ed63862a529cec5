import { toggleValue } from './collections';

/**
 * The ages in months, both inclusive, at which each milestone is suggested.
 * These are wide windows for typing shortcuts, not developmental norms.
 */
const SUGGESTION_AGES = {
  cameHome: [0, 1],
  firstBath: [0, 1],
  firstSmile: [0, 3],
  firstOuting: [0, 3],
  cooed: [1, 3],
  heldHeadUp: [2, 5],
  laughed: [2, 5],
  graspedToy: [3, 6],
  rolledOver: [3, 8],
  firstSolids: [5, 8],
  firstTooth: [5, 12],
  satUp: [5, 10],
  crawled: [6, 12],
  pulledToStand: [7, 13],
  waved: [8, 15],
  firstWord: [9, 20],
  firstSteps: [9, 19],
  drankFromCup: [11, 23],
  usedSpoon: [13, 26],
  ran: [15, 29],
  twoWords: [17, 35],
  jumped: [21, 40],
  usedToilet: [21, 52],
  saidName: [24, 44],
  gotDressed: [28, 59],
  usedScissors: [30, 56],
  hopped: [36, 62],
  usedChopsticks: [36, Infinity],
  wroteName: [45, Infinity],
  rodeBicycle: [45, Infinity],
  skippedRope: [54, Infinity],
  lostTooth: [60, Infinity],
} as const;

type Milestone = keyof typeof SUGGESTION_AGES;

const MILESTONES = Object.keys(SUGGESTION_AGES) as Milestone[];

export function getSuggestedMilestones(ageMonths: number): Milestone[] {
  return MILESTONES.filter(milestone => {
    const [minAgeMonths, maxAgeMonths] = SUGGESTION_AGES[milestone];
    return ageMonths >= minAgeMonths && ageMonths <= maxAgeMonths;
  });
}

/** Adds `line` to the end of `text`, or removes it if `text` has that exact line. */
export function toggleLine(text: string, line: string): string {
  return toggleValue(text.trim().split('\n'), line).join('\n').trim();
}

export function hasLine(text: string, line: string): boolean {
  return text.trim().split('\n').includes(line);
}
