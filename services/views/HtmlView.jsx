import { WebView } from "react-native-webview";

/** Shows a self-contained HTML page, with pinch to zoom and without scripts. */
export default function HtmlView({ html, label }) {
  return (
    <WebView
      source={{ html }}
      originWhitelist={["*"]}
      javaScriptEnabled={false}
      dataDetectorTypes={["none"]}
      textZoom={100}
      aria-label={label}
    />
  );
}
