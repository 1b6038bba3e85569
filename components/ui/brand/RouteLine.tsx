import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { PLANE_PATH } from '@/constants/brandMark';
import { colors } from '@/constants/theme';
import { Text } from '@/components/ui/primitives/Text';

const ARC_STROKE = { fill: 'none', stroke: colors.accent, strokeWidth: 1.2, strokeLinecap: 'round' } as const;

/** Names above this length use the smaller serif size, so that both usually fit on one line. */
const LONG_NAME_LENGTH = 12;

function FullArc(): ReactElement {
  const [width, setWidth] = useState(0);
  const centerX = width / 2;
  const leftArc = `M13 21.5Q${width * 0.25} 9.5 ${centerX - 16} 9`;
  const rightArc = `M${width - 13} 21.5Q${width * 0.75} 9.5 ${centerX + 16} 9`;
  return (
    <View className="h-7" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={28}>
        <Path d={leftArc + rightArc} strokeDasharray="3 4.5" {...ARC_STROKE} />
        <Circle cx={5} cy={23.5} r={3.2} {...ARC_STROKE} />
        <Circle cx={width - 5} cy={23.5} r={3.8} fill={colors.accent} />
        <Path d={PLANE_PATH} transform={`translate(${centerX} 9) scale(0.8)`} fill={colors.accent} />
      </Svg>
    </View>
  );
}

/** Memoised, so that a recycled list cell does not render it again. */
const CompactArc = memo(function CompactArc(): ReactElement {
  return (
    <Svg width={32} height={14} viewBox="0 0 32 14">
      <Path d="M1 11Q4 8 9 6.5M31 11Q28 8 23 6.5" strokeDasharray="2 3" {...ARC_STROKE} />
      <Path d={PLANE_PATH} transform="translate(16 6) scale(0.48)" fill={colors.accent} />
    </Svg>
  );
});

interface RouteEndpointProps {
  name: string;
  detail?: string;
  variant: 'heading' | 'subheading';
  className?: string;
}

function RouteEndpoint({ name, detail, variant, className }: RouteEndpointProps): ReactElement {
  return (
    <View className="max-w-full grow">
      <Text variant={variant} isHeading={false} maxFontSizeMultiplier={1.5} className={className}>
        {name}
      </Text>
      {detail ? (
        <Text variant="caption" tone="secondary" className={className}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

interface RouteLineProps {
  from: string;
  to: string;
  /** A country or date below the name. Not displayed when `isCompact`. */
  fromDetail?: string;
  toDetail?: string;
  isCompact?: boolean;
}

/** Valisa's mark: two place names joined by a dashed arc with a plane. */
export function RouteLine({
  from,
  to,
  fromDetail,
  toDetail,
  isCompact = false,
}: RouteLineProps): ReactElement {
  if (isCompact) {
    return (
      <View accessible className="flex-row flex-wrap items-center gap-x-1">
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {from}
        </Text>
        <View role="img" aria-label="to">
          <CompactArc />
        </View>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {to}
        </Text>
      </View>
    );
  }

  const variant = Math.max(from.length, to.length) > LONG_NAME_LENGTH ? 'subheading' : 'heading';
  return (
    <View accessible className="flex-row flex-wrap gap-x-4 pt-8">
      <RouteEndpoint name={from} detail={fromDetail} variant={variant} />
      <View role="img" aria-label="to" className="absolute inset-x-0 top-0">
        <FullArc />
      </View>
      <RouteEndpoint name={to} detail={toDetail} variant={variant} className="text-right" />
    </View>
  );
}
