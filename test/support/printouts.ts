export const PRINT_OPTIONS = {
  paper: 'A4',
  decimals: 'auto',
  tapeWidthMm: 10,
  pointer: 'left',
  printScale: 1,
  copies: 1,
  ladderStepFps: null,
  printedAt: '2027-01-06T12:00:00Z',
};

export const textsOf = ({ pages }) =>
  pages.flat().flatMap((shape) => (shape.kind === 'text' ? [shape.text] : []));
