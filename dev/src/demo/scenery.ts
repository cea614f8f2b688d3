import sharp, { type Sharp } from 'sharp';

/** Sky above, sky at the horizon, sun, and the nearest hills. */
const LIGHTS = [
  ['#3B6FB6', '#FFD9A8', '#FFF4D6', '#1F3A4D'],
  ['#5B3F8C', '#FF9E6B', '#FFE3A3', '#2A1B3D'],
  ['#4FA3E0', '#DDF1FF', '#FFFFFF', '#1F5E3B'],
  ['#F2796B', '#FFE0A3', '#FFF8E7', '#6B2E2A'],
  ['#14213D', '#5C7FB8', '#F4F1DE', '#0B1224'],
] as const;

/** A landscape that stands in for a photograph. The same number gives the same one. */
export function drawScenery(number: number, width = 1200, height = 900): Sharp {
  const [sky, horizon, sun, land] = LIGHTS[number % LIGHTS.length] ?? LIGHTS[0];
  const ridges = [0, 1, 2, 3].map((depth) => {
    const points = Array.from({ length: 61 }, (_, step) => {
      const phase = step / (4 + depth * 2) + number * 2.3 + depth * 1.7;
      const rise = Math.sin(phase) * 0.05 + Math.sin(phase * 2.7) * 0.018;
      return `${(step * width) / 60},${(0.5 + depth * 0.11 + rise) * height}`;
    });
    return `<polygon points="0,${height} ${points.join(' ')} ${width},${height}" fill="${land}" opacity="${0.3 + depth * 0.2}"/>`;
  });
  const disc = `cx="${20 + ((number * 37) % 60)}%" cy="${20 + ((number * 7) % 14)}%" fill="${sun}"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <linearGradient id="sky" x2="0" y2="0.6">
        <stop stop-color="${sky}"/><stop offset="1" stop-color="${horizon}"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#sky)"/>
      <circle ${disc} r="11%" opacity="0.2"/><circle ${disc} r="6%"/>
      ${ridges.join('')}
    </svg>`),
  );
}
