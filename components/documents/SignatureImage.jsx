import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import {
  SIGNATURE_SIZE,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_VIEW_BOX,
} from "../../lib/documents/signature.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";

export default function SignatureImage({ signature, style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
        <Path
          d={signature}
          fill="none"
          stroke={colors.text}
          strokeWidth={SIGNATURE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height, pointerEvents: "none" },
});
