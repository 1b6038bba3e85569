import type { ReactElement } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';
import { colors } from '@/constants/theme';
import { RowContent, type RowContentProps } from '@/components/ui/layout/RowContent';

/** react-native-web colours the checked thumb through a prop of its own. */
const THUMB_PROPS = Platform.select({ web: { activeThumbColor: colors.page } });

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled = false, ...content }: SwitchRowProps): ReactElement {
  return (
    <View className="flex-row items-center pr-4">
      {/* Extends the touch target to the whole row. Screen readers and the Tab key use the Switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        className="min-h-header flex-1 flex-row items-center gap-3 px-4 py-3"
      >
        <RowContent {...content} />
      </Pressable>
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.page}
        {...THUMB_PROPS}
      />
    </View>
  );
}
