import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { PLANE_PATH } from '@/constants/brandMark';
import { colors } from '@/constants/theme';
import { Text } from '@/components/ui/primitives/Text';

const ARC_STROKE = { fill: 'none', stroke: colors.accent, strokeWidth: 1.2, strokeLinecap: 'round' } as const;

/** Names above this length use the smaller serif size, so that they wrap between words at 320 points. */
const LONG_NAME_LENGTH = 9;

function FullArc(): ReactElement {
  return (
    <Svg width="100%" height={28} viewBox="0 0 96 28">
      <Path d="M9.5 19.5Q21 11.5 36 9.5M86.5 19.5Q75 11.5 60 9.5" strokeDasharray="2.5 3.8" {...ARC_STROKE} />
      <Circle cx={4.5} cy={23} r={2.8} {...ARC_STROKE} />
      <Circle cx={91.5} cy={23} r={3.4} fill={colors.accent} />
      <Path d={PLANE_PATH} transform="translate(48 9) scale(0.72)" fill={colors.accent} />
    </Svg>
  );
}

function CompactArc(): ReactElement {
  return (
    <Svg width={32} height={14} viewBox="0 0 32 14">
      <Path d="M1 11Q4 8 9 6.5M31 11Q28 8 23 6.5" strokeDasharray="2 3" {...ARC_STROKE} />
      <Path d={PLANE_PATH} transform="translate(16 6) scale(0.48)" fill={colors.accent} />
    </Svg>
  );
}

interface RouteEndpointProps {
  name: string;
  detail?: string;
  variant: 'heading' | 'subheading';
  className?: string;
}

function RouteEndpoint({ name, detail, variant, className }: RouteEndpointProps): ReactElement {
  return (
    <View className="flex-1">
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
    <View accessible className="flex-row items-start gap-1">
      <RouteEndpoint name={from} detail={fromDetail} variant={variant} />
      <View role="img" aria-label="to" className="w-[26%]">
        <FullArc />
      </View>
      <RouteEndpoint name={to} detail={toDetail} variant={variant} className="text-right" />
    </View>
  );
}
