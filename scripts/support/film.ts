// A video made of browser frames, each held for a set time: its pace is the same on any machine.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';

import { palette } from '../../src/assets/theme';
import { PHONE } from './demoBrowser';

export const FILM_SCALE = 1.5;
const CAPTION_HEIGHT = 96;
// The script runs from .cache.
const FONT = path.join(
  __dirname,
  '../node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
);
const LONGEST_S = 59;
/** For sheets and screens to finish sliding. */
const SETTLE_MS = 600;

const STAGE = `<style>
  body { margin: 0; background: ${palette.text}; color: ${palette.bar}; text-align: center; font: 16px/20px Inter }
  img { display: block; width: 100% }
  p { margin: 0; padding: 0 14px; height: ${CAPTION_HEIGHT}px; display: grid; align-content: center; gap: 3px }
  p::after { content: 'Synthetic sample data'; font-size: 11px }
  div { position: fixed; width: 44px; height: 44px; margin: -26px; border: 4px solid ${palette.warning};
    border-radius: 50%; background: #fff4 }
  </style><p></p><img><div></div>`;

export class Film {
  private readonly folder = mkdtempSync(path.join(tmpdir(), 'tutorial-'));
  private readonly frames: { file: string; seconds: number }[] = [];
  private caption = '';

  private constructor(
    private readonly page: Page,
    private readonly stage: Page,
  ) {}

  /** Frames are put together on a page of their own, with the caption above the app, clear of a player’s controls. */
  static async of(page: Page): Promise<Film> {
    await page.setViewportSize({ ...PHONE, height: PHONE.height - CAPTION_HEIGHT });
    await page.mouse.move(0, 0);
    const stage = await page.context().browser()!.newPage({ viewport: PHONE, deviceScaleFactor: FILM_SCALE });
    const font = readFileSync(FONT, 'base64');
    await stage.setContent(
      `<style>@font-face { font-family: Inter; src: url(data:font/ttf;base64,${font}) }</style>${STAGE}`,
    );
    return new Film(page, stage);
  }

  /** Changes the caption, and leaves time to read it. */
  async say(caption: string): Promise<void> {
    this.caption = caption;
    await this.frame(1 + caption.length / 25);
  }

  async tap(target: Locator): Promise<void> {
    await target.click({ trial: true });
    const box = (await target.boundingBox())!;
    await this.frame(0.7, { x: box.x + box.width / 2, y: box.y + box.height / 2 });
    await target.click();
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(SETTLE_MS);
    await this.frame(0.9);
  }

  async type(field: Locator, text: string): Promise<void> {
    await field.click();
    await this.frame(0.3);
    await field.fill(text);
    await this.page.waitForTimeout(SETTLE_MS / 2);
    await this.frame(0.8);
  }

  /** H.264 in the profile and pixel format that every phone plays. */
  save(file: string): void {
    const seconds = this.frames.reduce((sum, frame) => sum + frame.seconds, 0);
    if (seconds > LONGEST_S)
      throw new Error(`${file} would last ${seconds.toFixed(0)} s. Keep it under a minute.`);
    const list = path.join(this.folder, 'frames.txt');
    const entries = this.frames.map((frame) => `file ${frame.file}\nduration ${frame.seconds}\n`);
    // ffmpeg ignores the last entry's duration.
    writeFileSync(list, `${entries.join('')}file ${this.frames.at(-1)?.file}\n`);
    const encoding =
      '-vf fps=10,scale=out_range=tv -c:v libx264 -profile:v main -pix_fmt yuv420p -crf 28 -g 100 -movflags +faststart';
    execFileSync('ffmpeg', [
      '-y',
      '-v',
      'error',
      '-f',
      'concat',
      '-i',
      list,
      '-t',
      String(seconds),
      ...encoding.split(' '),
      file,
    ]);
    rmSync(this.folder, { recursive: true });
  }

  private async frame(seconds: number, finger = { x: -100, y: -100 }): Promise<void> {
    const picture = (await this.page.screenshot({ type: 'jpeg', quality: 95 })).toString('base64');
    await this.stage.evaluate(
      async (shown) => {
        document.querySelector('p')!.textContent = shown.caption;
        document.querySelector('div')!.style.cssText =
          `left: ${shown.x}px; top: ${shown.y + document.images[0].offsetTop}px`;
        document.images[0].src = `data:image/jpeg;base64,${shown.picture}`;
        await Promise.all([document.images[0].decode(), document.fonts.ready]);
      },
      { picture, caption: this.caption, ...finger },
    );
    const file = `${this.frames.length}.jpg`;
    await this.stage.screenshot({ path: path.join(this.folder, file), quality: 95 });
    this.frames.push({ file, seconds });
  }
}
