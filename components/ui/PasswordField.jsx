import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import IconButton from "./IconButton.jsx";
import TextField from "./TextField.jsx";

export default function PasswordField(props) {
  const { t } = useI18n();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      type="password"
      label={t("common.password")}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? "eye-off" : "eye"}
          label={t(isVisible ? "common.hidePassword" : "common.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
