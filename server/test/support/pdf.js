import { execFileSync } from 'node:child_process';
import { readBody } from '../../dev/actors.js';

const runPoppler = (command, args, pdf) =>
  execFileSync(command, args, { input: pdf, encoding: 'utf8' });

export const downloadPdf = (actor, path) =>
  readBody(actor.get(`${path}/pdf`).responseType('blob'));

/** Returns the text of all pages, with single spaces and a form feed after each page. */
export const readPdfText = pdf =>
  runPoppler('pdftotext', ['-layout', '-', '-'], pdf).replace(/ +/g, ' ');

/** Returns `{ text, x, y }` of every word, where `x` is the word's left edge. */
export function listPdfWords(pdf) {
  const markup = runPoppler('pdftotext', ['-bbox', '-', '-'], pdf);
  return [
    ...markup.matchAll(/xMin="(.+?)" yMin="(.+?)".*?>(.*?)<\/word>/g),
  ].map(([, x, y, text]) => ({ text, x: Number(x), y: Number(y) }));
}

export const hasImage = pdf => pdf.includes('/Subtype /Image');
