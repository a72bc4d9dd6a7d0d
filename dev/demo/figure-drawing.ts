import type { Pose } from '@triada/domain/progress/records';
import sharp from 'sharp';

const SKIN_COLOR = '#C68B63';
const HAIR_COLOR = '#35241C';
const TROUSERS_COLOR = '#2F3B4A';

interface Figure {
  pose: Pose;
  /** Scales the torso's width. */
  widthFactor: number;
  shirtColor: string;
  hasLongHair: boolean;
}

function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function drawHead({ pose, hasLongHair }: Figure): string {
  const faceX = pose === 'side' ? 5 : 0;
  return `
    ${drawStroke('M0 80V104', SKIN_COLOR, 17)}
    <rect x="-24" y="38" width="${pose === 'side' ? 42 : 48}" height="${hasLongHair ? 58 : 42}" rx="22" fill="${HAIR_COLOR}"/>
    ${pose === 'back' ? '' : `<ellipse cx="${faceX}" cy="72" rx="18" ry="22" fill="${SKIN_COLOR}"/>`}`;
}

function drawBody({ pose, widthFactor, shirtColor }: Figure): string {
  const isSide = pose === 'side';
  const shoulderX = isSide ? 20 : 38;
  const waistX = (isSide ? 27 : 33) * widthFactor;
  const hipX = (isSide ? 22 : 35) * Math.sqrt(widthFactor);
  const legX = isSide ? 3 : hipX / 2;
  const armPath = isSide ? 'M0 122V222' : `M${shoulderX + 2} 118Q${waistX + 22} 160 ${hipX + 18} 222`;

  const rightHalf = `
    ${drawStroke(`M${legX} 220L${legX + 1} 280`, TROUSERS_COLOR, isSide ? hipX * 1.7 : hipX)}
    ${drawStroke(`M${legX + 1} 280L${legX + 2} 346`, TROUSERS_COLOR, 26)}
    ${drawStroke(`M${legX - 2} 360h12`, 'white', 15)}
    <path d="M-1 104H${shoulderX - 12}Q${shoulderX + 2} 104 ${shoulderX} 130Q${waistX} 180 ${hipX} 216H-1Z" fill="${shirtColor}"/>
    ${drawStroke(armPath, SKIN_COLOR, 16)}`;
  return `${rightHalf}<g transform="scale(-1 1)">${rightHalf}</g>`;
}

/** Draws a faceless person standing in a room, as a JPEG that stands in for a progress photo. */
export function drawFigure(figure: Figure): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 300 400">
    <rect width="300" height="400" fill="#E9DFD0"/>
    <rect x="14" y="50" width="58" height="110" rx="4" fill="#CFE3EA" stroke="#FAF6EE" stroke-width="6"/>
    <rect y="330" width="300" height="70" fill="#C4A381"/>
    ${drawStroke('M256 310Q250 270 238 256M256 310V240M256 310Q262 276 276 262', '#5E8C61', 11)}
    <path d="M238 304h36l-5 40h-26Z" fill="#B5654A"/>
    <ellipse cx="150" cy="367" rx="58" ry="8" fill="#A98A6A"/>
    <g transform="translate(150 0)">${drawBody(figure)}${drawHead(figure)}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
