// The Mustache templates of every document and theme. Triple braces are only for values that the
// app generates: markup, style sheets and base64 data URIs.

export const DOCUMENT_TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width={{viewportWidth}}">
  <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
  <meta http-equiv="Content-Security-Policy"
    content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'">
  <title>{{name}}</title>
  <style>
    {{#fonts}}
    @font-face {
      font-family: Inter; font-weight: {{weight}}; font-display: swap;
      src: url(data:font/ttf;base64,{{{base64}}});
    }
    {{/fonts}}
    {{{styleSheet}}}
  </style>
</head>
<body class="{{themeName}}">
  {{#pages}}
  <div class="page" style="--photo-scale: {{photoScale}}; --section-gap: {{sectionGap}}px">
    {{#sections}}<section class="{{type}}">{{#blocks}}{{{html}}}{{/blocks}}</section>{{/sections}}
    <footer>
      <p class="footer-business">{{businessName}}</p>
      <p>{{reference}}</p>
      <p>Page {{pageNumber}} of {{pageCount}}</p>
    </footer>
  </div>
  {{/pages}}
</body>
</html>`;

export const LETTERHEAD_TEMPLATE = `
<header>
  <div class="business">
    {{#logoUri}}<img class="logo" alt="" src="{{{logoUri}}}">{{/logoUri}}
    {{^logoUri}}{{#initials}}<div class="monogram">{{initials}}</div>{{/initials}}{{/logoUri}}
    <div class="business-text">
      {{#nameText}}
      <p class="business-name" style="font-size: {{fontSize}}px; line-height: {{lineHeight}}px">
        {{businessName}}
      </p>
      {{/nameText}}
      {{#contactLines}}<p class="contact">{{.}}</p>{{/contactLines}}
    </div>
  </div>
  <div class="title">
    <h1>{{title}}</h1>
    <p class="subtitle">{{subtitle}}</p>
    {{#stamp}}<p class="stamp {{tone}}">{{label}}</p>{{/stamp}}
  </div>
</header>
<div class="facts">
  {{#facts}}
  <div class="fact" style="flex-grow: {{widthRatio}}">
    <p class="label">{{label}}</p>
    <p class="fact-value">{{value}}</p>
    {{#detail}}<p class="muted multiline">{{detail}}</p>{{/detail}}
  </div>
  {{/facts}}
</div>`;

export const HEADING_TEMPLATE = `
{{#heading}}
<h2>{{heading}}{{#isContinued}} <span class="continued">continued</span>{{/isContinued}}</h2>
{{/heading}}
{{#columns.length}}
<div class="table-head">
  {{#columns}}<p class="label" {{#width}}style="width: {{width}}px"{{/width}}>{{label}}</p>{{/columns}}
</div>
{{/columns.length}}`;

export const TABLE_ROW_TEMPLATE = `
<div class="table-row{{#isStrong}} strong{{/isStrong}}">
  {{#cells}}<p {{#width}}style="width: {{width}}px"{{/width}}>{{text}}{{#lines}}<span class="muted" style="display: block">{{.}}</span>{{/lines}}</p>{{/cells}}
</div>`;

export const TOTALS_TEMPLATE = `
<div class="total-rows">
  {{#rows}}
  <div class="total-row{{#isStrong}} strong{{/isStrong}}"><p>{{label}}</p><p>{{amount}}</p></div>
  {{/rows}}
  {{#highlight}}<div class="total-highlight"><p>{{label}}</p><p>{{amount}}</p></div>{{/highlight}}
  {{#trailingRows}}<div class="total-row"><p>{{label}}</p><p>{{amount}}</p></div>{{/trailingRows}}
</div>`;

export const TEXT_TEMPLATE = `{{#lines}}<p class="text-line" dir="auto">{{.}}</p>{{/lines}}`;

export const PAYMENT_TEMPLATE = `
<div {{#link}}class="with-qr-code"{{/link}}>
  ${TEXT_TEMPLATE}
  {{#link}}
  <p>Scan the code or open <a href="{{url}}" tabindex="-1">{{label}}</a></p>
  <div class="qr-code">{{{qrSvg}}}</div>
  {{/link}}
</div>`;

export const SUBHEADING_TEMPLATE = `
<p class="subheading"><b>{{title}}</b> <span class="muted">{{detail}}</span></p>`;

export const CHECKLIST_ROW_TEMPLATE = `
<div class="checklist-row">
  {{#items}}
  <div class="checklist-item{{#isDone}} done{{/isDone}}{{#note}} skipped{{/note}}">
    <svg viewBox="0 0 16 16">
      {{#isDone}}<path d="M4.4 8.3l2.5 2.5 4.7-5.3"/>{{/isDone}}
      {{#note}}<path d="M4.5 8h7"/>{{/note}}
    </svg>
    <p>{{text}}</p>
    {{#note}}<p class="note">{{note}}</p>{{/note}}
  </div>
  {{/items}}
</div>`;

export const PHOTO_ROW_TEMPLATE = `
<div class="photo-row" style="--height: {{photoHeight}}px">
  {{#photos}}
  <figure class="{{role}}" style="--width: {{frameWidth}}px">
    <div class="photo-frame">
      {{#uri}}<img alt="{{label}}" src="{{{uri}}}">{{/uri}}
      {{^uri}}<p class="muted">{{placeholder}}</p>{{/uri}}
    </div>
    <p class="photo-label">{{#label}}<b>{{label}}</b> {{/label}}<span>{{time}}</span></p>
    {{#caption}}<figcaption>{{caption}}</figcaption>{{/caption}}
  </figure>
  {{/photos}}
</div>`;

export const SIGNATURE_TEMPLATE = `
{{#notice}}<p class="notice">{{notice}}</p>{{/notice}}
<div class="signature-line">{{#uri}}<img alt="Signature" src="{{{uri}}}">{{/uri}}</div>
{{#signerName}}<p class="fact-value">{{signerName}}</p>{{/signerName}}
<p class="muted">{{detail}}</p>`;
