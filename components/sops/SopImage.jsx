import { useStore } from "../../hooks/useStore.js";
import { selectSopImageSource } from "../../lib/sops/selectors.js";
import MediaImage from "../media/MediaImage.jsx";

export default function SopImage({ imageId, ...props }) {
  return <MediaImage source={useStore(selectSopImageSource, imageId)} {...props} />;
}
