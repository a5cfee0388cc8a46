import mammoth from "mammoth";

/** Reads DOCX `bytes` with an independent library. Returns its `html` and its `images` in order. */
export async function readDocx(bytes) {
  const { value } = await mammoth.convertToHtml(
    { buffer: Buffer.from(bytes) },
    { styleMap: ["u => u"] },
  );
  const sourcePattern = / src="data:[^,]+,([^"]+)"/g;
  return {
    html: value.replace(sourcePattern, ""),
    images: [...value.matchAll(sourcePattern)].map(
      ([, base64]) => new Uint8Array(Buffer.from(base64, "base64")),
    ),
  };
}
