import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTES } from '@item-sharing/shared/constants';

const { primary: blue, onPrimary: white } = PALETTES.light;

/** The app's icon: a map pin that holds a present. */
export function AppMark(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={84} height={84} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={230} fill={blue} />
        <Path
          fill={white}
          d="M512 152A288 288 0 0 1 800 440C800 610 650 766 540 870Q512 896 484 870C374 766 224 610 224 440A288 288 0 0 1 512 152Z"
        />
        <Path
          fill={blue}
          d="M362 380H498V448H362ZM526 380H662V448H526ZM386 470H498V606H386ZM526 470H638V606H526Z"
        />
        <Path
          fill="none"
          stroke={blue}
          strokeWidth={26}
          strokeLinejoin="round"
          d="M512 352C500 300 474 266 444 266C402 266 398 340 512 352C626 340 622 266 580 266C550 266 524 300 512 352Z"
        />
      </Svg>
    </View>
  );
}
