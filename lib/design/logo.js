/** Returns the logo as SVG: a surveyor's alidade, the sighting rule across a graduated circle. */
export function buildLogoSvg(color) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
<g fill="none" stroke="${color}" stroke-linecap="round">
<path stroke-width="6" d="M63 15.4A37 37 0 0 0 15.4 63M37 84.6A37 37 0 0 0 84.6 37"/>
<path stroke-width="4" d="M50 14v9M14 50h9M50 86v-9M86 50h-9M24.5 24.5l4 4M75.5 75.5l-4-4"/>
</g>
<path fill="${color}" fill-rule="evenodd" d="M90 10 59 59 10 90 41 41ZM50 45.5a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9Z"/>
</svg>`;
}
