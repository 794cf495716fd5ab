const ROOT_PX = 16;

/** In rem, so that text follows the browser's font size setting. React Native for Web passes it on. */
export const fontSize = (points: number) => `${points / ROOT_PX}rem` as unknown as number;

let scale: number | undefined;

export const useTextScale = (): number =>
  (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_PX);
