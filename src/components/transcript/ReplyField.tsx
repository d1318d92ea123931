import type { ReactNode } from "react";
import { TextInput, useWindowDimensions, View, type TextInputProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { TEXT_INPUT_APPEARANCE } from "@/components/ui/text-input-appearance";
import { colors, sizes, typography } from "@/constants/theme";

/** The field grows to this fraction of the window height, and then scrolls. */
const MAX_HEIGHT_FRACTION = 0.18;
/** More text than this always exceeds the maximum height. */
const MAX_MEASURED_LENGTH = 1500;

type ReplyFieldProps = Pick<TextInputProps, "onBlur" | "onChangeText" | "onFocus"> & {
  value: string;
  placeholder: string;
};

export function ReplyField(props: ReplyFieldProps): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <View style={styles.field(maxHeight)}>
      {/* An invisible copy of the content gives the field its height on every platform. */}
      <Text aria-hidden style={[styles.text, styles.measure]}>
        {`${props.value.slice(0, MAX_MEASURED_LENGTH) || props.placeholder} `}
      </Text>
      <TextInput
        aria-label="Reply"
        multiline
        style={[styles.text, styles.input]}
        {...TEXT_INPUT_APPEARANCE}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: (maxHeight: number) => ({
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight,
    overflow: "hidden",
  }),
  text: { ...typography.body, paddingLeft: 10, paddingRight: 2, paddingTop: 12, paddingBottom: 11 },
  measure: { opacity: 0 },
  input: {
    position: "absolute",
    inset: 0,
    color: colors.text,
    textAlignVertical: "top",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
