import { colors, tones } from '@/constants/tokens'
import { PAPER } from '@/device/documents/pageSize'
import { html, type Html } from '@/documents/html'

// The printing WebView cannot see the app's fonts. No meaning rests on a colour or a fill, since most copies are
// black and white and a print dialog may drop backgrounds.
export const STYLES: Html = html`<style>
  @page {
    size: A4;
    margin: ${String(PAPER.margin)}pt;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8.5pt sans-serif;
    }
  }
  @media screen {
    body {
      max-width: ${String(PAPER.width)}pt;
      padding: 12pt;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    margin: 0 auto;
    color: ${colors.text};
    font:
      10pt/1.5 Roboto,
      'Helvetica Neue',
      'Noto Sans',
      'Noto Sans Devanagari',
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  section + section {
    break-before: page;
  }
  .together,
  tr {
    break-inside: avoid;
  }
  .soft {
    color: ${colors.secondary};
    font-weight: normal;
  }
  .typed {
    white-space: pre-wrap;
  }
  .across {
    display: flex;
    gap: 16pt;
    justify-content: space-between;
  }
  .halves > * {
    flex: 1;
  }
  header {
    padding-bottom: 6pt;
    border-bottom: 2pt solid ${tones.green.ink};
  }
  .kind {
    color: ${tones.green.ink};
    font-weight: bold;
  }
  h1 {
    font-size: 19pt;
    line-height: 1.4;
  }
  .figures {
    display: flex;
    flex-wrap: wrap;
    gap: 6pt;
    margin-top: 10pt;
  }
  .figure {
    flex: 1 0 auto;
    padding: 5pt 9pt;
    border: 0.75pt solid ${colors.outline};
    border-radius: 6pt;
  }
  .figure b {
    display: block;
    font-size: 13pt;
  }
  .figure:last-child,
  .verdict {
    border: 1.5pt solid ${colors.text};
    background: ${colors.track};
  }
  table {
    width: 100%;
    margin-top: 10pt;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 2.5pt 5pt;
    border-bottom: 0.5pt solid ${colors.border};
    text-align: left;
    vertical-align: baseline;
    white-space: nowrap;
  }
  th {
    border-bottom: 1pt solid ${colors.text};
    background: ${colors.track};
  }
  .caption th {
    padding: 0 0 3pt;
    border: 0;
    background: none;
    white-space: pre-wrap;
  }
  .words {
    width: 100%;
    white-space: pre-wrap;
  }
  .money {
    text-align: right;
  }
  .strong td {
    font-weight: bold;
  }
  .strong,
  .total {
    break-before: avoid;
  }
  .total td {
    border-top: 1.5pt solid ${colors.text};
    border-bottom: 0;
    font-weight: bold;
  }
  .empty {
    padding: 20pt;
    font-size: 12pt;
    text-align: center;
  }
  .verdict {
    align-items: center;
    margin-top: 14pt;
    padding: 7pt 10pt;
    border-radius: 6pt;
  }
  .verdict > b {
    flex: none;
    font-size: 14pt;
  }
  .signatures > p {
    margin-top: 64pt;
    padding-top: 3pt;
    border-top: 0.75pt solid ${colors.text};
  }
</style>`
