/** The phone's clock in every scene: Monday 11 January 2027, 09:41 in the phone's time zone. */
export const SCENE_NOW = Date.parse('2027-01-11T09:41:00+01:00');
