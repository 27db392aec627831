import sharp from 'sharp';

/** A drawing in a 160 × 120 view box, with the parts that differ before and after the fix. */
interface Scene {
  background: string;
  defect: string;
  fix: string;
}

const SKY_AND_GROUND =
  '<rect width="160" height="120" fill="#a9c6dc"/><rect y="84" width="160" height="36" fill="#8d877c"/>';

const SCENES = {
  scaffold: {
    background: `<rect x="14" width="132" height="92" fill="#b7795a"/>
      <path d="M26 0v106M80 0v106M134 0v106M8 22h144M8 38h144M26 104l54-38" stroke="#dfe3e6" stroke-width="3"/>
      <rect x="8" y="62" width="144" height="5" fill="#6e4f2a"/>
      <rect x="8" y="52" width="70" height="10" fill="#f2c230"/>`,
    defect: '',
    fix: '<rect x="82" y="52" width="70" height="10" fill="#f2c230"/>',
  },
  walkway: {
    background: `<rect y="30" width="160" height="54" fill="#41607c"/>
      <rect x="66" y="42" width="28" height="42" fill="#22313f"/>
      <path d="M66 84L36 120M94 84l30 36" stroke="#f2c230" stroke-width="3"/>`,
    defect: '<path d="M44 106l62-12M56 94l58 18M62 114l40-22" stroke="#d2a868" stroke-width="5"/>',
    fix: '<path d="M120 88h36M120 94h36M120 100h36" stroke="#d2a868" stroke-width="5"/>',
  },
  drums: {
    background: `<path d="M46 44h30v52H46zM84 44h30v52H84z" fill="#245fa8"/>
      <path d="M45 60h32M45 78h32M83 60h32M83 78h32" stroke="#173f70" stroke-width="2"/>`,
    defect: '<ellipse cx="98" cy="103" rx="34" ry="7" fill="#2b2722"/>',
    fix: '<rect x="34" y="90" width="92" height="16" rx="2" fill="#f2c230"/>',
  },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;

export function drawPhoto(name: SceneName, state: 'defect' | 'fix'): Promise<Buffer> {
  const scene = SCENES[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 160 120">
    ${SKY_AND_GROUND}${scene.background}${scene[state]}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
