import { useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { RADII, SPACING } from "../../lib/design/tokens.js";
import { buildPathCommand } from "../../lib/documents/signature.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Button from "../ui/Button.jsx";
import Field from "../ui/Field.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import SignatureImage from "./SignatureImage.jsx";

/** Calls `onChange` with the path data after each stroke. It must be outside any scroll view. */
export default function SignaturePad({ error, onChange }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const [path, setPath] = useState("");
  const [padWidth, setPadWidth] = useState(0);
  // Several touch events can arrive between two renders.
  const pathRef = useRef("");
  const originRef = useRef(null);

  function updatePath(nextPath) {
    pathRef.current = nextPath;
    setPath(nextPath);
  }

  function appendPoint({ pageX, pageY }, isStrokeStart) {
    const point = { x: pageX - originRef.current.x, y: pageY - originRef.current.y };
    updatePath(pathRef.current + buildPathCommand({ ...point, padWidth, isStrokeStart }));
  }

  function handleStrokeStart({ nativeEvent }) {
    Keyboard.dismiss();
    // On Android, `locationX` becomes relative to another view once the finger leaves the pad.
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    appendPoint(nativeEvent, true);
  }

  function handleClear() {
    updatePath("");
    onChange("");
  }

  return (
    <Field error={error}>
      <Row isSpread>
        <Text variant="section">{t("issuing.signing.agreement")}</Text>
        <Button
          variant="link"
          label={t("issuing.signing.clear")}
          isDisabled={!path}
          onPress={handleClear}
        />
      </Row>
      <View
        accessible
        aria-label={t("issuing.signing.pad")}
        onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleStrokeStart}
        onResponderMove={({ nativeEvent }) => appendPoint(nativeEvent, false)}
        onResponderRelease={() => onChange(pathRef.current)}
        onResponderTerminate={() => onChange(pathRef.current)}
        style={[
          styles.pad,
          { backgroundColor: colors.card, borderColor: error ? colors.danger : colors.inputBorder },
        ]}
      >
        <SignatureImage signature={path} />
        {!path && (
          <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
            <Text color="muted">{t("issuing.signing.placeholder")}</Text>
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.sm,
    pointerEvents: "none",
  },
});
