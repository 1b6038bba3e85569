import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ComponentProps, type ReactElement, type Ref } from 'react';
import { Animated, type HostInstance, Platform, Pressable, type PressableProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '@/constants/theme';
import { joinClasses } from '@/components/ui/primitives/joinClasses';

/** NativeWind ignores `className` on animated components on web, so the classes are applied one level below. */
function StyledPressable(props: ComponentProps<typeof Pressable>): ReactElement {
  return <Pressable {...props} />;
}

const SpringPressable = Animated.createAnimatedComponent(StyledPressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress: () => void;
  className?: string;
  ref?: Ref<HostInstance>;
}

/** The base of every control: scales down while pressed and plays a light haptic on release. */
export function Touchable({
  onPress,
  className,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  function animateScale(toValue: number): void {
    if (isMotionReduced) return;
    Animated.spring(scale, {
      toValue,
      ...motion.pressSpring,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  function handlePress(): void {
    if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <SpringPressable
      {...pressableProps}
      role={role}
      className={joinClasses('active:opacity-80', className)}
      style={{ transform: [{ scale }] }}
      onPress={handlePress}
      onPressIn={() => animateScale(motion.pressedScale)}
      onPressOut={() => animateScale(1)}
    />
  );
}
