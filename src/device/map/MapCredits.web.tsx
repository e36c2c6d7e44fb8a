import type { CSSProperties, ReactElement } from 'react';

import { fonts, mapColors, palette } from '@/assets/theme';
import { CREDITS } from '@/mapping/overlays';

import { CREDITS_HEIGHT } from './mapViewProps';

const PLATE: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 0,
  height: CREDITS_HEIGHT,
  display: 'flex',
  alignItems: 'center',
  gap: 6,
  padding: '0 6px',
  borderBottomRightRadius: 6,
  background: mapColors.plate,
};
const LINKS: CSSProperties = { width: 160, display: 'flex', flexWrap: 'wrap', columnGap: 5 };
const LINK: CSSProperties = {
  font: `10px/13px ${fonts.regular}`,
  color: palette.text,
  textDecoration: 'none',
};

/** On a phone Mapbox's own library draws its logo and credits. */
export function MapCredits(): ReactElement {
  return (
    <div style={PLATE}>
      <span style={{ ...LINK, font: `13px ${fonts.bold}` }}>Mapbox</span>
      <span style={LINKS}>
        {CREDITS.map(([address, text]) => (
          <a key={text} href={address} target="_blank" rel="noreferrer" style={LINK}>
            {text}
          </a>
        ))}
      </span>
    </div>
  );
}
