export const LEAP_TONE = 'sleep';
export const JOURNEY_TONE = 'teal';
export const MILESTONE_TONE = 'breast';
export const PLAY_TONE = 'nappy';

export const AREA_LOOKS = {
  movement: { icon: 'directions-run', tone: 'nappy' },
  senses: { icon: 'visibility', tone: 'amber' },
  language: { icon: 'record-voice-over', tone: 'primary' },
  relationships: { icon: 'favorite', tone: 'breast' },
};
