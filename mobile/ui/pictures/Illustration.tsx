import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Icon, type IconName } from '../Icon';
import { colors, type Tone, tones } from '../theme';
import { Ear } from './CropPicture';

/** Every illustration is the same farm, with a sign that says what the page is about. */
const signs = {
  farm: undefined,
  bids: { icon: 'tag', tone: 'teal' },
  chart: { icon: 'trending-up', tone: 'teal' },
  sales: { icon: 'truck', tone: 'teal' },
  notes: { icon: 'edit-3', tone: 'teal' },
  alerts: { icon: 'bell', tone: 'teal' },
  messages: { icon: 'message-circle', tone: 'teal' },
  search: { icon: 'search', tone: 'neutral' },
  offline: { icon: 'wifi-off', tone: 'amber' },
  failed: { icon: 'alert-triangle', tone: 'red' },
  waiting: { icon: 'clock', tone: 'blue' },
  accepted: { icon: 'check', tone: 'green' },
  refused: { icon: 'x', tone: 'red' },
  lapsed: { icon: 'slash', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone } | undefined>;
export type IllustrationName = keyof typeof signs;

export function Illustration({ name, width = 168 }: { name: IllustrationName; width?: number }) {
  const sign = signs[name];
  const signSize = width * 0.3;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 160 120">
        <Path d="M14 108a68 68 0 1 1 132 0Z" transform="translate(0 -4)" fill={colors.tint} />
        <Circle cx={52} cy={50} r={11} fill={colors.grain} />
        <Path d="M92 52a12 12 0 0 1 24 0v44H92Z" fill={colors.barText} />
        <Path d="M92 54h24M92 66h24M92 78h24" stroke={colors.page} strokeWidth={1.5} />
        <Path d="M62 74l17-14 17 14v24H62Z" fill={colors.bar} />
        <Rect x={74} y={78} width={10} height={18} rx={1.5} fill={colors.grain} />
        <Path d="M8 104c26-18 60-17 86-11 20-7 42-3 58 11Z" fill={colors.barActive} />
        <Rect x={2} y={102} width={156} height={6} rx={3} fill={colors.teal} />
        <G transform="translate(2 62) rotate(-6 24 42)">
          <Ear color="grainDeep" />
        </G>
        <G transform="translate(21 70) scale(.8) rotate(8 24 42)">
          <Ear color="grain" />
        </G>
      </Svg>
      {sign && (
        <View
          className="absolute right-0 top-2 items-center justify-center rounded-full border-4 border-page"
          style={{
            width: signSize,
            height: signSize,
            backgroundColor: colors[tones[sign.tone].text],
          }}
        >
          <Icon name={sign.icon} size={signSize * 0.45} color="page" />
        </View>
      )}
    </View>
  );
}
