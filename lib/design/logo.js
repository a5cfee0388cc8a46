/**
 * Returns the logo as SVG: a surveyor's telescopic alidade on a tripod that forms the letter A,
 * with a graduated rule as its crossbar. Run `dev/scripts/generateAssets.js` after changing it.
 */
export function buildLogoSvg(color) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
<g fill="${color}" fill-rule="evenodd">
<g transform="rotate(-12 50 21)">
<rect x="17" y="16.5" width="9" height="9" rx="2"/>
<path d="M31 14H69V28H31a2.5 2.5 0 0 1 -2.5 -2.5V16.5a2.5 2.5 0 0 1 2.5 -2.5ZM50 17.8a3.2 3.2 0 1 0 0 6.4a3.2 3.2 0 0 0 0 -6.4Z"/>
<rect x="71.5" y="11" width="10" height="20" rx="2.5"/>
</g>
<path d="M44.2 32 54.8 29.7 83 93H70L64.2 80H58.5v-4h-2.4v4H51.2v-6.5h-2.4V80H43.9v-4h-2.4v4H35.8L30 93H17ZM50 48 40.7 69H59.3Z"/>
</g>
</svg>`;
}
