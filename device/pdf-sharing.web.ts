import type { PrintDocument } from '@/formats/report/print-document';

let printFrame: HTMLIFrameElement | undefined;

/** Opens the print dialog from an iframe, because expo-print ignores `html` in a browser. */
export function sharePdf({ title, html }: PrintDocument): Promise<void> {
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  printFrame = frame;
  return new Promise((resolve) => {
    frame.onload = () => {
      // The dialog takes its file name from the top-level title.
      const appTitle = document.title;
      document.title = title;
      frame.contentWindow?.print();
      document.title = appTitle;
      resolve();
    };
    document.body.append(frame);
  });
}
