import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { PLANE_PATH } from '@/constants/brandMark';
import { colors } from '@/constants/theme';
import { Icon, type IconName } from '@/components/ui/primitives/Icon';

/** A suitcase under the route line, with `icon` on its side. */
export function Illustration({ icon }: { icon: IconName }): ReactElement {
  return (
    <View aria-hidden className="self-center">
      <Svg width={200} height={140} viewBox="0 0 200 140">
        <Circle cx={100} cy={82} r={56} fill={colors.accentWash} />
        <G fill="none" stroke={colors.accent} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M17 88C24 30 84-2 146 20" strokeWidth={1.2} strokeDasharray="3 5" />
          <Circle cx={16} cy={96} r={3.5} />
          <Path d="M88 60v-6a5 5 0 0 1 5-5h14a5 5 0 0 1 5 5v6M73 112v4M127 112v4" />
          <Rect x={62} y={60} width={76} height={52} rx={9} fill={colors.page} />
          <Path d="M75 60v52M125 60v52" />
        </G>
        <Path d={PLANE_PATH} transform="translate(162 27) rotate(25)" fill={colors.accent} />
      </Svg>
      <View className="absolute left-[62px] top-[60px] h-[52px] w-[76px] items-center justify-center">
        <Icon name={icon} size={26} tone="accent" />
      </View>
    </View>
  );
}
