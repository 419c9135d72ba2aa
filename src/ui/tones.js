/** The colour tokens of each tone, for badges and banners. */
export const TONES = {
  neutral: { fill: 'surfaceMuted', content: 'textMuted' },
  primary: { fill: 'primarySoft', content: 'primary' },
  warning: { fill: 'warningSoft', content: 'warning' },
  danger: { fill: 'dangerSoft', content: 'danger' },
};

export const TONES_BY_URGENCY = { overdue: 'danger', today: 'warning', later: 'neutral' };
