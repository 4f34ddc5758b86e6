import { lightScheme as colors } from '@aaiye/design-tokens/colors';
import { BRAND } from '@aaiye/rules/brand';
import escape from 'escape-html';

import { type Mail } from '../../gateways/mail';

export type Line = [label: string, value: string];
export type WrittenMail = Omit<Mail, 'to'>;

/** What a mail says, all as plain text. Only this file turns it into HTML. */
export interface Letter {
  subject: string;
  title: string;
  body: string;
  /** A PNG. */
  qrCode?: Buffer;
  /** Shown large, to be read out or typed. */
  code?: Line;
  facts?: Line[];
  /** The last is the total. */
  amounts?: Line[];
  footnote: string;
}

const QR_CODE_ID = 'ticket@aaiye';

// Mail apps drop style sheets and web fonts, so the layout is tables with inline styles.
const TABLE = 'width="100%" cellpadding="0" cellspacing="0"';
const FONT = "font:16px/1.5 Figtree,-apple-system,'Segoe UI',Roboto,Arial,sans-serif";

function codeBlock({ code, qrCode }: Letter): string {
  if (!code) return '';
  const picture = `<img src="cid:${QR_CODE_ID}" alt="QR code" width="200" height="200" style="display:block;margin:0 auto 16px;border-radius:12px">`;
  return `<div style="margin-top:24px;padding:20px 8px;border-radius:16px;background:${colors.well};text-align:center">
    ${qrCode ? picture : ''}
    <div style="font-size:13px;color:${colors.inkSoft}">${escape(code[0])}</div>
    <div style="font-size:28px;font-weight:700;letter-spacing:3px;color:${colors.action}">${escape(code[1])}</div>
  </div>`;
}

function table(lines: Line[], endsInTotal: boolean): string {
  if (!lines.length) return '';
  const rows = lines.map(([label, value], index) => {
    const isTotal = endsInTotal && index === lines.length - 1;
    const total = `border-top:1px solid ${colors.line};font-size:18px;font-weight:700;color:${colors.ink}`;
    const cell = `padding:7px 0;vertical-align:top;${isTotal ? total : ''}`;
    return `<tr>
      <td style="color:${colors.inkSoft};white-space:nowrap;${cell}">${escape(label)}</td>
      <td align="right" style="${cell};padding-left:16px">${escape(value)}</td>
    </tr>`;
  });
  return `<table ${TABLE} style="margin-top:20px">${rows.join('')}</table>`;
}

function htmlOf(letter: Letter): string {
  const { title, body, facts = [], amounts = [], footnote } = letter;
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(title)}</title></head>
<body style="margin:0;padding:24px 12px;background:${colors.well}">
  <table role="presentation" align="center" ${TABLE} style="max-width:480px;${FONT};color:${colors.ink};word-break:break-word">
    <tr><td style="padding:18px 24px;border-radius:22px 22px 0 0;background:${colors.night};color:${colors.onNight};font-size:22px;font-weight:700">${BRAND.name}</td></tr>
    <tr><td style="padding:24px;border-radius:0 0 22px 22px;background:${colors.panel}">
      <h1 style="margin:0 0 8px;font-size:24px;line-height:1.25">${escape(title)}</h1>
      <p style="margin:0;color:${colors.inkSoft}">${escape(body)}</p>
      ${codeBlock(letter)}${table(facts, false)}${table(amounts, true)}
    </td></tr>
    <tr><td align="center" style="padding:16px 24px;font-size:13px;color:${colors.inkSoft}">${escape(footnote)}</td></tr>
  </table>
</body>
</html>`;
}

function textOf({ title, body, code, facts = [], amounts = [], footnote }: Letter): string {
  const lists = [code ? [code] : [], facts, amounts].map((lines) =>
    lines.map((line) => line.join(': ')).join('\n'),
  );
  return [title, body, ...lists, footnote].filter(Boolean).join('\n\n');
}

export function writeMail(letter: Letter): WrittenMail {
  const { subject, qrCode } = letter;
  return {
    // A name with a line break in it must not start a header.
    subject: subject.replace(/\s+/g, ' '),
    text: textOf(letter),
    html: htmlOf(letter),
    attachments: qrCode && [{ filename: 'ticket.png', content: qrCode, cid: QR_CODE_ID }],
  };
}
