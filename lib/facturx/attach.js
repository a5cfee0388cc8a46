// SKELETON
export async function attachFacturX(_document, pdfBytes) {
  return pdfBytes;
}
