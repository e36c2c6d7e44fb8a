// expo-print ignores its HTML in a browser, so the page is printed from a frame of its own.
let frame: HTMLIFrameElement | null = null;

/** Opens the browser's print dialog, which can save a PDF. The frame stays, as not every browser waits for it. */
export async function sharePdf(name: string, html: string): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.title = name;
  page.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  page.srcdoc = html;
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  page.contentWindow?.print();
}
