/** An email's HTML part: the same words as its text, with the closing link as a button. */

import escapeHtml from "escape-html";

/** Only the link that Wardwave puts last. One that someone typed in a note stays text. */
const CLOSING_LINK = /\n(https?:\/\/\S+)$/;

const STYLE = {
  page: "max-width:520px;margin:0 auto;padding:24px;color:#0F1412;font:16px/1.5 system-ui,sans-serif",
  brand: "margin:0;color:#1F4332;font:600 12px monospace;letter-spacing:2px",
  title: "margin:12px 0 16px;font:400 24px/1.25 Georgia,serif",
  button:
    "display:inline-block;padding:12px 20px;border-radius:8px;background:#1F4332;color:#FFFFFF;" +
    "font-weight:600;text-decoration:none",
};

export function emailHtml(title: string, body: string): string {
  const link = CLOSING_LINK.exec(body)?.[1];
  const paragraphs = body
    .replace(CLOSING_LINK, "")
    .trim()
    .split(/\n{2,}/);
  return [
    `<!doctype html><html lang="en"><body><div style="${STYLE.page}">`,
    `<p style="${STYLE.brand}">WARDWAVE</p>`,
    `<h1 style="${STYLE.title}">${escapeHtml(title)}</h1>`,
    ...paragraphs.map((text) => `<p>${escapeHtml(text).replaceAll("\n", "<br>")}</p>`),
    link ? `<p><a href="${escapeHtml(link)}" style="${STYLE.button}">Open in Wardwave</a></p>` : "",
    "</div></body></html>",
  ].join("\n");
}
