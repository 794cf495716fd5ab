import { toHtml } from '@/formats/print/html';
import type { Printout } from '@/formats/print/sheet';

const FRAME_ID = 'print-frame';

/** expo-print would print the app's own screen here, so the page goes in a frame of its own. */
export async function print(printout: Printout): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = toHtml(printout);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
