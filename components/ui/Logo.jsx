import { SvgXml } from "react-native-svg";

import { buildLogoSvg } from "../../lib/design/logo.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";

export default function Logo({ size }) {
  const { colors } = useTheme();
  return <SvgXml xml={buildLogoSvg(colors.accent)} width={size} height={size} aria-hidden />;
}
