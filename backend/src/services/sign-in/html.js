// The look of the sign-in mail and of its link's page. Mail programs need tables and inline styles.
import escapeHtml from "escape-html";

const SANS = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const MONO = "font-family:'Space Mono',Menlo,Consolas,monospace";

export const paragraph = (text) =>
    `<p style="margin:0 0 20px;font-size:16px;line-height:24px;color:#E2E3D8">${escapeHtml(text)}</p>`;

export const footnote = (text) =>
    `<p style="margin:0;font-size:13px;line-height:20px;color:#C5C8BA">${escapeHtml(text)}</p>`;

export const codeBox = (code) => `<p style="margin:0 0 20px;padding:18px 0;border-radius:12px;background:#0C0F09;
    color:#B1D18A;${MONO};font-size:36px;font-weight:700;letter-spacing:8px">${escapeHtml(code)}</p>`;

export const button = (label, href) => `<p style="margin:0 0 24px"><a href="${escapeHtml(href)}"
    style="display:inline-block;padding:14px 28px;border-radius:26px;background:#B1D18A;color:#1F3701;
    font-size:16px;font-weight:700;text-decoration:none">${escapeHtml(label)}</a></p>`;

export const page = ({ language, heading, parts }) => `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;background:#12140E">
<table role="presentation" width="100%" style="background:#12140E"><tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" style="max-width:440px;border-radius:20px;background:#1E201A"><tr>
<td align="center" style="padding:28px 24px;${SANS}">
<p style="margin:0 0 20px;font-size:20px;font-weight:800;color:#E2E3D8"><span style="color:#B1D18A">90'</span> Novanta</p>
<h1 style="margin:0 0 20px;font-size:24px;color:#E2E3D8">${escapeHtml(heading)}</h1>
${parts.join("\n")}
</td></tr></table>
</td></tr></table>
</body>
</html>`;
