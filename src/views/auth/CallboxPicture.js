import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {artwork} from '../../assets/theme';

const {white, tint, ink} = artwork;

const keypad = [0, 1, 2, 3].flatMap((row) =>
  [0, 1, 2].map((column) => ({x: 42 + column * 26, y: 98 + row * 24})),
);
const pressedKey = keypad[8];

const RingingPhone = ({x, y, tilt}) => (
  <G transform={`translate(${x} ${y}) rotate(${tilt})`}>
    <Rect x={-26} y={-44} width={52} height={88} rx={11} fill={white} />
    <Rect x={-8} y={-38} width={16} height={4} rx={2} fill={tint} />
    <Circle cy={-12} r={11} fill={tint} />
    <Rect x={-14} y={5} width={28} height={4} rx={2} fill={tint} />
    <Circle cx={-11} cy={27} r={6.5} fill={tint} />
    <Circle cx={11} cy={27} r={6.5} fill={ink} />
    <Path
      d="M35 -14q6 14 0 28M44 -21q9 21 0 42"
      stroke={tint}
      strokeWidth={3}
      strokeLinecap="round"
      fill="none"
    />
  </G>
);

/** A lobby callbox that rings two phones at once. */
const CallboxPicture = ({height}) => (
  <View aria-hidden>
    <Svg width="100%" height={height} viewBox="8 0 304 220">
      <Rect x={12} y={14} width={112} height={192} rx={16} fill={tint} />
      <Path
        d="M46 34h44M38 43h60M46 52h44"
        stroke={ink}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Rect x={32} y={64} width={72} height={16} rx={4} fill={ink} />
      {keypad.map((key) => (
        <Circle
          key={`${key.x} ${key.y}`}
          cx={key.x}
          cy={key.y + 4}
          r={9}
          fill={key === pressedKey ? ink : white}
        />
      ))}
      <Path
        d="M136 110c46 0 34 -54 76 -54M136 110c46 0 44 54 86 54"
        stroke={white}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeDasharray="0.1 10"
        fill="none"
      />
      <RingingPhone x={246} y={54} tilt={-7} />
      <RingingPhone x={256} y={166} tilt={7} />
    </Svg>
  </View>
);

export default CallboxPicture;
