import { useIsDark } from '../../src/ui/useTheme';

/** The drawing repeats at this distance, in metres. */
export const TILE_SIZE_M = 1500;

const LIGHT_COLORS = {
  land: '#EDF0EA',
  block: '#E3E7DF',
  street: '#FFFFFF',
  park: '#D3E9D0',
  water: '#CFE4F3',
};
const DARK_COLORS = {
  land: '#1A2027',
  block: '#20272F',
  street: '#333C48',
  park: '#1B3126',
  water: '#15293B',
};

const AVENUES = 'M130 0V1500M520 0V1500M1010 0V1500M0 190H1500M0 610H1500M0 1330H1500';
const STREETS =
  'M320 0V1500M700 0V880M860 190V880M1250 0V1500M1390 190V880M700 1130V1500' +
  'M0 400H1500M130 770H1250M0 30H1010M320 1180H1500';
const RIVER = 'M-250 1060C-120 1060 -100 990 0 990C250 990 400 940 750 990S1300 990 1500 990H1750';
const PARKS = 'M860 410h140v190H860zM1020 200h220v400h-220zM140 1190h370v130H140z';
const BLOCKS =
  'M545 425h60v70h-60zM620 425h60v160h-60zM545 515h60v70h-60zM725 640h110v45H725zM725 700h50v50h-50z' +
  'M345 640h150v105H345zM545 215h130v75H545zM725 215h110v160H725zM155 425h140v70H155z' +
  'M885 640h100v105H885zM545 795h130v80H545zM345 215h70v160h-70zM1035 640h190v60h-190z';

/** An endless imaginary town. `transform` maps its metres to the screen. */
export function StreetPattern({ transform }) {
  const colors = useIsDark() ? DARK_COLORS : LIGHT_COLORS;
  return (
    <svg width="100%" height="100%" style={{ position: 'absolute', background: colors.land }}>
      <pattern
        id="streets"
        width={TILE_SIZE_M}
        height={TILE_SIZE_M}
        patternUnits="userSpaceOnUse"
        patternTransform={transform}
      >
        <path d={BLOCKS} fill={colors.block} />
        <path d={PARKS} fill={colors.park} />
        <path d={RIVER} fill="none" stroke={colors.water} strokeWidth={130} />
        <path d={STREETS} stroke={colors.street} strokeWidth={10} />
        <path d={AVENUES} stroke={colors.street} strokeWidth={26} />
      </pattern>
      <rect width="100%" height="100%" fill="url(#streets)" />
    </svg>
  );
}
